import { useWatch } from 'react-hook-form';
import { AnimalField } from '@/components/shared/fields/AnimalField';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { DateTimeFields } from '@/components/shared/fields/DateTimeFields';
import { SelectField } from '@/components/shared/fields/SelectField';
import { TextField } from '@/components/shared/fields/TextField';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { taskFormSchema } from '../task-form';
import type { TaskChoices } from '../useTaskChoices';

interface TaskFieldsProps {
  form: FormOf<typeof taskFormSchema>;
  choices: TaskChoices;
}

export function TaskFields({ form: { control }, choices }: TaskFieldsProps) {
  const [animal, assigneeId] = useWatch({ control, name: ['animal', 'assigneeId'] });

  return (
    <>
      <TextField control={control} name="title" label={t('tasks.fields.title')} maxLength={200} />
      <AnimalField
        control={control}
        name="animal"
        label={t('tasks.fields.animal')}
        placeholder={t('tasks.fields.noAnimal')}
        isOptional
      />
      <DateTimeFields
        control={control}
        dateName="dueDate"
        timeName="dueTime"
        dateLabel={t('tasks.fields.dueDate')}
        timeLabel={t('tasks.fields.dueTime')}
        isTimeOptional
      />
      <SelectField
        control={control}
        name="assigneeId"
        label={t('tasks.fields.assignee')}
        options={[{ value: null, label: t('tasks.fields.noAssignee') }, ...choices.assigneeOptions]}
      />
      {assigneeId === null && (
        <SelectField
          control={control}
          name="role"
          label={t('tasks.fields.role')}
          hint={t('tasks.fields.roleHint')}
          options={[
            { value: null, label: t('tasks.fields.noRole') },
            ...toOptions(t('labels.role', { returnObjects: true })),
          ]}
        />
      )}
      <ChipsField
        control={control}
        name="recurrence"
        label={t('tasks.fields.recurrence')}
        options={[
          { value: null, label: t('tasks.noRecurrence') },
          ...toOptions(t('tasks.recurrences', { returnObjects: true })),
        ]}
      />
      {animal && (
        <ChipsField
          control={control}
          name="stepId"
          label={t('tasks.fields.step')}
          options={[{ value: null, label: t('common.none') }, ...choices.stepOptions]}
        />
      )}
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </>
  );
}
