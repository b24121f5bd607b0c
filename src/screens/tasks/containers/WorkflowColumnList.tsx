import { skipToken } from '@tanstack/react-query';
import { use, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ColumnStyleContext, ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { SectionHeader } from '@/components/shared/Section';
import { VirtualisedList } from '@/components/shared/VirtualisedList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIntakeAction } from '@/hooks/useIntakeAction';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { formatNumber } from '@/lib/format';
import {
  getWorkflowBoardInfiniteOptions,
  getWorkflowColumnsOptions,
  type WorkflowColumns,
} from '@/services/api';
import { EmptyBoard, EmptyStep } from '../components/WorkflowEmptyStates';
import { WorkflowEntryCard } from '../components/WorkflowEntryCard';

/** Shows `step.entries`, and loads the step's full list once the user scrolls to their end. */
function StepColumn({ step }: { step: WorkflowColumns['steps'][number] }) {
  const navigation = useAppNavigation();
  const refreshProps = useRefreshControl();
  const [isPaged, setIsPaged] = useState(false);
  const { queryKey, queryFn } = getWorkflowBoardInfiniteOptions({ query: { stepId: step.id } });
  const query = usePagedQuery({ queryKey, queryFn: isPaged ? queryFn : skipToken });

  return (
    <View className="w-[270px] grow">
      <View className="px-1">
        <SectionHeader title={step.name} note={formatNumber(step.animalCount)} />
      </View>
      <VirtualisedList
        {...refreshProps}
        data={isPaged && query.data ? query.data : step.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <View className="pb-2.5">
            <WorkflowEntryCard
              entry={item}
              onPress={() => navigation.push('Animal', { animalId: item.animal.id })}
            />
          </View>
        )}
        onEndReached={
          isPaged ? query.fetchNextPage : () => setIsPaged(step.animalCount > step.entries.length)
        }
        onEndReachedThreshold={0.2}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={<EmptyStep stepName={step.name} />}
      />
    </View>
  );
}

/** The Workflow view in a wide window: one column per step, longest wait first. */
export function WorkflowColumnList() {
  const { gutter } = useLayout();
  const columnStyle = use(ColumnStyleContext);
  const intakeAction = useIntakeAction();
  const query = useApiQuery(getWorkflowColumnsOptions());
  const steps = query.data?.steps ?? [];

  if (steps.every(({ animalCount }) => animalCount === 0)) {
    return (
      <ScreenScrollView isRefreshable>
        <QueryBoundary query={query}>{() => <EmptyBoard intakeAction={intakeAction} />}</QueryBoundary>
      </ScreenScrollView>
    );
  }

  return (
    <ScrollView
      horizontal
      style={columnStyle}
      contentContainerStyle={{ flexGrow: 1, gap: 12, paddingTop: 8, paddingHorizontal: gutter }}
    >
      {steps.map((step) => (
        <StepColumn key={step.id} step={step} />
      ))}
    </ScrollView>
  );
}
