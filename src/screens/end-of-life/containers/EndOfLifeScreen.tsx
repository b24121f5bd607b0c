import { useState } from 'react';
import { AnimalPickerSheet } from '@/components/shared/animals/AnimalPickerSheet';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { AnimalReference } from '@/services/api';
import { useDrugLogExport } from '../useDrugLogExport';
import { CremationList, DrugBottleList, EuthanasiaList } from './EndOfLifeLists';

export function EndOfLifeScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const exportAction = useDrugLogExport();
  const [view, setView] = useState<'euthanasia' | 'cremations' | 'drugLog'>('euthanasia');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const addActions = {
    euthanasia: { label: t('endOfLife.euthanasia.record'), onPress: () => setIsPickerOpen(true) },
    cremations: { label: t('endOfLife.cremation.record'), onPress: () => setIsPickerOpen(true) },
    drugLog: { label: t('endOfLife.drugLog.addBottle'), onPress: () => navigation.navigate('NewDrugBottle') },
  };

  function openRecordForm({ id: animalId }: AnimalReference) {
    setIsPickerOpen(false);
    navigation.navigate(view === 'euthanasia' ? 'NewEuthanasia' : 'NewCremation', { animalId });
  }

  return (
    <ScreenScaffold
      title={t('endOfLife.title')}
      isScrollable={false}
      actions={view === 'drugLog' ? [exportAction] : []}
      primaryAction={canWrite('euthanasia:write') ? { icon: 'add', ...addActions[view] } : undefined}
      headerContent={
        <SegmentedControl
          options={toOptions(t('endOfLife.views', { returnObjects: true }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'euthanasia' && <EuthanasiaList />}
      {view === 'cremations' && <CremationList />}
      {view === 'drugLog' && <DrugBottleList />}
      {isPickerOpen && (
        <AnimalPickerSheet
          title={t('endOfLife.chooseAnimal')}
          filter={view === 'euthanasia' ? { scope: 'current' } : { status: 'deceased' }}
          onSelect={openRecordForm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenScaffold>
  );
}
