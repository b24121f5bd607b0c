import { useState } from 'react';
import { AnimalPickerSheet } from '@/components/shared/animals/AnimalPickerSheet';
import { Banner } from '@/components/shared/Banner';
import type { IconAction } from '@/components/shared/IconButton';
import { HeaderProgress } from '@/components/shared/ProgressBar';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { getAnimalCountsOptions } from '@/services/api';
import { NoKennels } from '../components/NoKennels';
import { FosteredAnimalList, FosterHomeList } from './FosterLists';
import { NewKennelsSheet } from './NewKennelsSheet';

/** The Kennels tab of an organisation without kennels. */
export function FosterHomesScreen() {
  const navigation = useAppNavigation();
  const { hasPermission, canWrite } = usePermissions();
  const [openSheet, setOpenSheet] = useState<'addKennels' | 'unplaced'>();
  const { currentCount = 0, fosteredCount = 0 } = useApiQuery(getAnimalCountsOptions()).data ?? {};
  const unplacedCount = currentCount - fosteredCount;
  const canPlace = canWrite('placements:write');
  const FosterList = hasPermission('outcomes:read') ? FosterHomeList : FosteredAnimalList;
  const closeSheet = () => setOpenSheet(undefined);
  const addAction: IconAction | undefined = canWrite('kennels:configure')
    ? {
        icon: 'grid-outline',
        label: t('kennels.setup.addKennels'),
        onPress: () => setOpenSheet('addKennels'),
      }
    : undefined;

  function openUnplacedAnimal(animalId: string) {
    closeSheet();
    if (canPlace) navigation.navigate('NewOutcome', { animalId, type: 'foster' });
    else navigation.navigate('Animal', { animalId });
  }

  return (
    <ScreenScaffold
      title={t(fosteredCount > 0 ? 'outcomes.fosterHomes' : 'kennels.title')}
      isScrollable={false}
      actions={addAction && fosteredCount > 0 ? [addAction] : []}
      headerContent={
        fosteredCount > 0 && (
          <HeaderProgress
            value={fosteredCount}
            total={currentCount}
            startLabel={t('kennels.fosterHomes.progress', { fosteredCount, currentCount })}
            endLabel={t('kennels.fosterHomes.waitingCount', { count: unplacedCount })}
          />
        )
      }
    >
      <FosterList
        header={
          unplacedCount > 0 && (
            <Banner
              tone="info"
              icon="home-outline"
              title={t('kennels.fosterHomes.unplaced', { count: unplacedCount })}
              action={{
                label: t(canPlace ? 'animals.actions.foster' : 'kennels.fosterHomes.showUnplaced'),
                onPress: () => setOpenSheet('unplaced'),
              }}
            />
          )
        }
        emptyState={<NoKennels action={addAction} />}
      />
      {openSheet === 'addKennels' && <NewKennelsSheet wardNames={[]} onClose={closeSheet} />}
      {openSheet === 'unplaced' && (
        <AnimalPickerSheet
          title={t('kennels.fosterHomes.unplacedTitle')}
          filter={{ scope: 'on_site' }}
          onSelect={(animal) => openUnplacedAnimal(animal.id)}
          onClose={closeSheet}
        />
      )}
    </ScreenScaffold>
  );
}
