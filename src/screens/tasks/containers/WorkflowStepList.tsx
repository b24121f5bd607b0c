import { useState } from 'react';
import { View } from 'react-native';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { SectionHeader } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIntakeAction } from '@/hooks/useIntakeAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { getWorkflowBoardInfiniteOptions } from '@/services/api';
import { StepTiles } from '../components/StepTiles';
import { EmptyBoard, EmptyStep } from '../components/WorkflowEmptyStates';
import { WorkflowEntryCard } from '../components/WorkflowEntryCard';

/** The Workflow view on a phone: the animals of one step, longest wait first. */
export function WorkflowStepList() {
  const navigation = useAppNavigation();
  const intakeAction = useIntakeAction();
  const [stepId, setStepId] = useState<string>();
  const query = usePagedQuery(getWorkflowBoardInfiniteOptions({ query: { stepId } }));
  const steps = query.firstPage?.steps ?? [];
  const hasAnimals = steps.some(({ animalCount }) => animalCount > 0);
  const shownStep = hasAnimals ? steps.find(({ id }) => id === query.firstPage?.stepId) : undefined;

  return (
    <PaginatedList
      query={query}
      header={
        shownStep && (
          <View className="-mb-2.5 gap-1.5">
            <StepTiles steps={steps} selectedStepId={shownStep.id} onSelect={setStepId} />
            <SectionHeader title={shownStep.name} note={t('workflow.longestWaitFirst')} />
          </View>
        )
      }
      renderItem={(entry) => (
        <WorkflowEntryCard
          entry={entry}
          onPress={() => navigation.push('Animal', { animalId: entry.animal.id })}
        />
      )}
      emptyState={
        shownStep ? <EmptyStep stepName={shownStep.name} /> : <EmptyBoard intakeAction={intakeAction} />
      }
    />
  );
}
