import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { Button } from '@/components/shared/Button';
import { ErrorState } from '@/components/shared/ErrorState';
import type { IconAction } from '@/components/shared/IconButton';
import { KennelFullSheet } from '@/components/shared/kennels/KennelFullSheet';
import { MoveAnimalSheet } from '@/components/shared/kennels/MoveAnimalSheet';
import { getVisibleData } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useKennelMove } from '@/hooks/useKennelMove';
import { useLayout } from '@/hooks/useLayout';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getAnimalOptions, type Animal, type AnimalAction } from '@/services/api';
import { ACTION_SYMBOLS, groupActions, isPrimaryAction } from '../animal-actions';
import { PhoneAnimalLayout } from '../components/PhoneAnimalLayout';
import { WideAnimalLayout } from '../components/WideAnimalLayout';
import { useAdoptability } from '../useAdoptability';
import { useKennelCardAction } from '../useKennelCardAction';
import { AnimalTabs } from './AnimalTabs';

function AnimalDetail({ animalId, animal }: { animalId: string; animal: Animal | undefined }) {
  const navigation = useAppNavigation();
  const { isReadOnly } = useSession().subscription;
  const AnimalLayout = useLayout().isWide ? WideAnimalLayout : PhoneAnimalLayout;
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);
  const { moveToKennel, isMoving, refusalProps } = useKennelMove();
  const { setAdoptability, isSaving } = useAdoptability();
  const printControl = useKennelCardAction(animal);

  function runAction(action: AnimalAction) {
    switch (action) {
      case 'edit':
        return navigation.navigate('EditAnimal', { animalId });
      case 'move_kennel':
        return setOpenSheet('move');
      case 'add_task':
        return navigation.navigate('NewTask', { animalId });
      case 'mark_adoptable':
      case 'unmark_adoptable':
        return animal && setAdoptability(animal, action === 'mark_adoptable');
      case 'adoption_return':
        return navigation.navigate('AdoptionReturn', { animalId });
      case 'reintake':
        return navigation.navigate('Intake', { animalId, species: animal?.species });
      case 'euthanasia':
        return navigation.navigate('NewEuthanasia', { animalId });
      case 'cremation':
        return navigation.navigate('NewCremation', { animalId });
      default:
        return navigation.navigate('NewOutcome', { animalId, type: action });
    }
  }

  const actions = animal && !isReadOnly ? animal.actions : [];
  const { pinnedActions, menuActions } = groupActions(actions);
  const toControl = (action: AnimalAction) => ({
    ...ACTION_SYMBOLS[action],
    label: t(`animals.actions.${action}`),
    onPress: () => runAction(action),
  });
  const editControl = actions.includes('edit') ? toControl('edit') : undefined;
  const menuControl: IconAction = {
    icon: 'ellipsis-horizontal',
    label: t('common.moreActions'),
    isBusy: printControl?.isBusy,
    onPress: () => setOpenSheet('menu'),
  };
  const footerButtons = pinnedActions.map((action) => (
    <Button
      key={action}
      label={t(
        action === 'move_kennel' && !animal?.kennel ? 'animals.assignKennel' : `animals.actions.${action}`,
      )}
      variant={isPrimaryAction(action) ? 'primary' : 'secondary'}
      isBusy={action === 'move_kennel' ? isMoving : isSaving}
      isFlexible
      onPress={() => runAction(action)}
    />
  ));

  return (
    <AnimalLayout
      animal={animal}
      headerActions={[editControl, menuActions.length > 0 ? menuControl : printControl].filter(
        (control) => control !== undefined,
      )}
      footer={footerButtons.length > 0 && footerButtons}
      onAddPhoto={editControl?.onPress}
      onBack={navigation.goBack}
    >
      <AnimalTabs animalId={animalId} animal={animal} />
      {animal && openSheet === 'menu' && (
        <ActionSheet
          title={animal.displayName}
          leading={<AnimalPhoto animal={animal} size={40} />}
          actions={[printControl ?? false, ...menuActions.map(toControl)]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {animal && openSheet === 'move' && (
        <MoveAnimalSheet animal={animal} onMove={moveToKennel} onClose={() => setOpenSheet(null)} />
      )}
      {refusalProps && <KennelFullSheet {...refusalProps} />}
    </AnimalLayout>
  );
}

export function AnimalScreen() {
  const { animalId } = useRouteParams<'Animal'>();
  const query = useApiQuery(getAnimalOptions({ path: { id: animalId } }));
  const animal = getVisibleData(query);
  if (animal || !query.error) return <AnimalDetail animalId={animalId} animal={animal} />;
  return (
    <ScreenScaffold title={t('animals.animal')} isNarrow>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </ScreenScaffold>
  );
}
