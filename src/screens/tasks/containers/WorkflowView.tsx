import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/shared/EmptyState';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { SectionHeader } from '@/components/shared/Section';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { VirtualisedList } from '@/components/shared/VirtualisedList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIntakeAction } from '@/hooks/useIntakeAction';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import { getWorkflowBoardInfiniteOptions, type WorkflowBoard, type WorkflowBoardEntry } from '@/services/api';
import { StepTiles } from '../components/StepTiles';
import { WorkflowEntryCard } from '../components/WorkflowEntryCard';

type BoardStep = WorkflowBoard['steps'][number];

function LinkedEntryCard({ entry }: { entry: WorkflowBoardEntry }) {
  const navigation = useAppNavigation();
  return (
    <WorkflowEntryCard
      entry={entry}
      onPress={() => navigation.push('Animal', { animalId: entry.animal.id })}
    />
  );
}

function EmptyStep({ step }: { step: BoardStep }) {
  return (
    <EmptyState
      isCompact
      icon="checkmark-done"
      title={t('workflow.emptyStepTitle', { step: step.name })}
      message={t('workflow.emptyStepMessage')}
    />
  );
}

function EmptyBoard() {
  const intakeAction = useIntakeAction();
  return (
    <EmptyState
      icon="footsteps"
      animals={['redDog', 'greyCat']}
      title={t('workflow.emptyBoardTitle')}
      message={t('workflow.emptyBoardMessage')}
      action={intakeAction}
    />
  );
}

function StepColumn({ step }: { step: BoardStep }) {
  const query = usePagedQuery(getWorkflowBoardInfiniteOptions({ query: { stepId: step.id } }));
  const refreshProps = useRefreshControl();
  return (
    <View className="w-[270px] grow">
      <View className="px-1">
        <SectionHeader title={step.name} note={formatNumber(step.animalCount)} />
      </View>
      <VirtualisedList
        {...refreshProps}
        data={query.data ?? []}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <View className="pb-2.5">
            <LinkedEntryCard entry={item} />
          </View>
        )}
        onEndReached={query.fetchNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
            {() => <EmptyStep step={step} />}
          </QueryBoundary>
        }
      />
    </View>
  );
}

/** Each step's animals, longest wait first: one step at a time on a phone, and in columns on a wide window. */
export function WorkflowView() {
  const { isWide, gutter } = useLayout();
  const [stepId, setStepId] = useState<string>();
  const query = usePagedQuery(getWorkflowBoardInfiniteOptions({ query: { stepId } }));
  const steps = query.firstPage?.steps ?? [];
  const shownStep = steps.find(({ id }) => id === query.firstPage?.stepId);
  const hasAnimals = steps.some(({ animalCount }) => animalCount > 0);

  if (isWide && hasAnimals) {
    return (
      <ScrollView
        horizontal
        contentContainerStyle={{ flexGrow: 1, gap: 12, paddingTop: 8, paddingHorizontal: gutter }}
      >
        {steps.map((step) => (
          <StepColumn key={step.id} step={step} />
        ))}
      </ScrollView>
    );
  }

  return (
    <PaginatedList
      query={query}
      header={
        shownStep &&
        hasAnimals && (
          <View className="-mb-2.5 gap-1.5">
            <StepTiles steps={steps} selectedStepId={shownStep.id} onSelect={setStepId} />
            <SectionHeader title={shownStep.name} note={t('workflow.longestWaitFirst')} />
          </View>
        )
      }
      renderItem={(entry) => <LinkedEntryCard entry={entry} />}
      emptyState={shownStep && hasAnimals ? <EmptyStep step={shownStep} /> : <EmptyBoard />}
    />
  );
}
