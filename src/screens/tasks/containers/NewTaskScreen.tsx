import { FormScreen } from '@/components/shared/FormScreen';
import { OptionalRecordScreen } from '@/components/shared/OptionalRecordScreen';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { createTaskMutation, getAnimalOptions, type AnimalReference } from '@/services/api';
import { taskFormSchema, toDueAt, toTaskBody, toTaskFormValues } from '../task-form';
import { useTaskChoices, type TaskChoices } from '../useTaskChoices';
import { TaskFields } from './TaskFields';

function NewTaskForm({ animal, choices }: { animal: AnimalReference | null; choices: TaskChoices }) {
  const formatters = useFormat();
  const assigneeId = useSession().user.id;
  const form = useAppForm(
    taskFormSchema,
    toTaskFormValues({ animal, assigneeId, dueDate: formatters.getToday() }),
  );
  const { save, isSaving } = useSaveAndGoBack(createTaskMutation(), {
    form,
    successMessage: t('tasks.taskAdded'),
  });

  const submitTask = form.handleSubmit((values) =>
    save({ body: { ...toTaskBody(values), title: values.title, dueAt: toDueAt(values, formatters) } }),
  );

  return (
    <FormScreen
      title={t('tasks.newTask')}
      form={form}
      submitLabel={t('tasks.saveTask')}
      isSaving={isSaving}
      onSubmit={submitTask}
    >
      <TaskFields form={form} choices={choices} />
    </FormScreen>
  );
}

export function NewTaskScreen() {
  const params = useRouteParams<'NewTask'>();
  const choices = useTaskChoices();
  return (
    <OptionalRecordScreen
      title={t('tasks.newTask')}
      recordId={params?.animalId}
      getQueryOptions={getAnimalOptions}
    >
      {(animal) => <NewTaskForm animal={animal} choices={choices} />}
    </OptionalRecordScreen>
  );
}
