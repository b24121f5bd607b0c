import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getTaskOptions, updateTaskMutation, type Task } from '@/services/api';
import { taskFormSchema, toDueAt, toTaskBody, toTaskFormValues } from '../task-form';
import { useTaskChoices, type TaskChoices } from '../useTaskChoices';
import { TaskFields } from './TaskFields';

function EditTaskForm({ task, choices }: { task: Task; choices: TaskChoices }) {
  const formatters = useFormat();
  const form = useRecordForm(taskFormSchema, task, toTaskFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateTaskMutation(), { form });

  const submitChanges = form.handleSubmit((values) => {
    const changes = form.getChanges(values);
    const dueAt = 'dueDate' in changes || 'dueTime' in changes ? toDueAt(values, formatters) : undefined;
    return save({
      path: { id: task.id },
      body: { ...toTaskBody(changes), dueAt, updatedAt: changes.updatedAt },
    });
  });

  return (
    <FormScreen title={t('tasks.editTask')} form={form} isSaving={isSaving} onSubmit={submitChanges}>
      <TaskFields form={form} choices={choices} />
    </FormScreen>
  );
}

export function EditTaskScreen() {
  const { taskId } = useRouteParams<'EditTask'>();
  const query = useApiQuery(getTaskOptions({ path: { id: taskId } }));
  const choices = useTaskChoices();
  return (
    <QueryScreen title={t('tasks.editTask')} query={query}>
      {(task) => <EditTaskForm task={task} choices={choices} />}
    </QueryScreen>
  );
}
