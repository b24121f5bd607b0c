import { useState } from 'react';
import { AnimalPickerSheet, type AnimalPickerOptions } from '@/components/shared/animals/AnimalPickerSheet';
import type { IconAction } from '@/components/shared/IconButton';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import { getOutcomePermission } from '@/lib/outcome-types';
import { countOutcomesOptions, listOutcomesInfiniteOptions } from '@/services/api';
import { OutcomeTypeSheet, type LiveOutcomeType } from '../components/OutcomeTypeSheet';
import { OutcomeList, type OutcomeView } from './OutcomeList';

const ANIMAL_FILTERS: Partial<Record<LiveOutcomeType, AnimalPickerOptions['filter']>> = {
  adoption: { scope: 'adoptable_or_fostered' },
  foster: { scope: 'on_site' },
};

function createViewOption(view: OutcomeView, count = 0) {
  const label = t(`outcomes.views.${view}`);
  return { value: view, label: count > 0 ? `${label} ${formatNumber(count)}` : label };
}

export function OutcomesScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const requestedView = useRouteParams<'Outcomes'>()?.view;
  const { data: counts } = useApiQuery(countOutcomesOptions());
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [newType, setNewType] = useState<LiveOutcomeType>();
  const viewOptions = [
    createViewOption('pending', counts?.pendingCount),
    createViewOption('fostering', counts?.fosteredCount),
    createViewOption('completed'),
  ];
  const defaultView = counts?.pendingCount === 0 ? 'completed' : 'pending';
  const view = viewOptions.find(({ value }) => value === requestedView)?.value ?? defaultView;
  // The default view depends on the counts, so its alternative loads in parallel with them.
  usePagedQuery(listOutcomesInfiniteOptions({ query: { view: requestedView ? view : 'completed' } }));
  const startAction: IconAction | undefined = canWrite('outcomes:write')
    ? { icon: 'add', label: t('outcomes.startOutcome'), onPress: () => setIsChoosingType(true) }
    : undefined;

  return (
    <ScreenScaffold
      title={t('outcomes.title')}
      isScrollable={false}
      primaryAction={startAction}
      headerContent={
        <SegmentedControl
          options={viewOptions}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      }
    >
      <OutcomeList key={view} view={view} counts={counts} startAction={startAction} />
      {isChoosingType && (
        <OutcomeTypeSheet
          isAvailable={(type) => canWrite(getOutcomePermission(type))}
          onSelect={setNewType}
          onClose={() => setIsChoosingType(false)}
        />
      )}
      {newType && (
        <AnimalPickerSheet
          title={t('outcomes.chooseAnimal')}
          filter={ANIMAL_FILTERS[newType] ?? { scope: 'current' }}
          onSelect={(animal) => {
            setNewType(undefined);
            navigation.navigate('NewOutcome', { animalId: animal.id, type: newType });
          }}
          onClose={() => setNewType(undefined)}
        />
      )}
    </ScreenScaffold>
  );
}
