import { useApiQuery } from '@/hooks/useApiQuery';
import { getWorkflowOptions } from '@/services/api';
import { useTeamMemberOptions } from './useTeamMemberOptions';

/** Loads the choices of the task form. A screen calls it beside its own query, so that the requests are parallel. */
export function useTaskChoices() {
  const steps = useApiQuery(getWorkflowOptions()).data?.steps ?? [];
  return {
    assigneeOptions: useTeamMemberOptions(),
    stepOptions: steps.map(({ id, name }) => ({ value: id, label: name })),
  };
}

export type TaskChoices = ReturnType<typeof useTaskChoices>;
