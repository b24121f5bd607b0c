import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { CareNoteSheet } from '@/components/shared/care/CareNoteSheet';
import { ROUND_POLLING } from '@/components/shared/care/round-cache';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { HeaderProgress } from '@/components/shared/ProgressBar';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIntakeAction } from '@/hooks/useIntakeAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import {
  getRoundSummaryOptions,
  listRoundAnimalsInfiniteOptions,
  type RoundAnimal,
  type RoundPeriod,
} from '@/services/api';
import { RoundAnimalCard } from '../components/RoundAnimalCard';
import { RoundEmptyState } from '../components/RoundEmptyState';
import { RoundListHeader } from '../components/RoundListHeader';
import { ALL_ANIMALS_FILTER, findBulkActionWard, getWardName, toFilterQuery } from '../round-filters';
import { CompleteWardButton } from './CompleteWardButton';

export function RoundsScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const intakeAction = useIntakeAction();
  const [period, setPeriod] = useState<RoundPeriod>();
  const filter = useRouteParams<'Rounds'>()?.filter || ALL_ANIMALS_FILTER;
  const setFilter = (value: string) => navigation.dispatch(CommonActions.setParams({ filter: value }));
  const [noteAnimal, setNoteAnimal] = useState<RoundAnimal>();
  const { data: summary } = useApiQuery({
    ...getRoundSummaryOptions({ query: { period } }),
    ...ROUND_POLLING,
  });
  const animalsQuery = usePagedQuery(
    listRoundAnimalsInfiniteOptions({ query: { period, ...toFilterQuery(filter) } }),
    ROUND_POLLING,
  );

  const shownPeriod = period ?? summary?.period;
  const otherPeriod = shownPeriod === 'evening' ? 'morning' : 'evening';
  const isEditable = canWrite('care:write') && summary?.hasStarted !== false;
  const bulkWard = summary && isEditable ? findBulkActionWard(summary, filter) : undefined;
  const hasWardTitles = filter === ALL_ANIMALS_FILTER && (summary?.wards.length ?? 0) > 1;

  function getWardTitle({ wardKey, isFostered }: RoundAnimal): string {
    if (isFostered) return t('rounds.fosterHomes');
    const ward = summary?.wards.find(({ key }) => key === wardKey);
    return ward ? getWardName(ward) : '';
  }

  return (
    <ScreenScaffold
      title={shownPeriod ? t(`rounds.period.${shownPeriod}`) : t('rounds.title')}
      isScrollable={false}
      actions={[
        {
          icon: otherPeriod === 'evening' ? 'moon-outline' : 'sunny-outline',
          label: t(`rounds.showPeriod.${otherPeriod}`),
          onPress: () => setPeriod(otherPeriod),
        },
        { icon: 'scan-outline', label: t('rounds.scan'), onPress: () => navigation.navigate('Scanner') },
      ]}
      headerContent={
        summary?.animalCount !== 0 && (
          <HeaderProgress
            value={summary?.doneCount ?? 0}
            total={summary?.animalCount ?? 0}
            startLabel={
              summary
                ? t('rounds.progress', { doneCount: summary.doneCount, count: summary.animalCount })
                : ' '
            }
            endLabel={summary && t('rounds.dueDoses', { count: summary.dueDoseCount })}
          />
        )
      }
      footer={
        summary &&
        bulkWard?.nextCareKind && (
          <CompleteWardButton
            ward={bulkWard}
            kind={bulkWard.nextCareKind}
            period={summary.period}
            isOnlyWard={summary.wards.length === 1}
          />
        )
      }
    >
      <PaginatedList
        query={animalsQuery}
        columnCount={1}
        header={summary && <RoundListHeader summary={summary} filter={filter} onChangeFilter={setFilter} />}
        getGroupTitle={hasWardTitles ? getWardTitle : undefined}
        renderItem={(animal) => (
          <RoundAnimalCard
            animal={animal}
            isEditable={isEditable}
            onOpen={() => navigation.push('Animal', { animalId: animal.id, tab: 'care' })}
            onAddNote={() => setNoteAnimal(animal)}
          />
        )}
        emptyState={
          <RoundEmptyState
            filter={filter}
            onClearFilter={() => setFilter(ALL_ANIMALS_FILTER)}
            intakeAction={intakeAction}
          />
        }
      />
      {noteAnimal && <CareNoteSheet animal={noteAnimal} onClose={() => setNoteAnimal(undefined)} />}
    </ScreenScaffold>
  );
}
