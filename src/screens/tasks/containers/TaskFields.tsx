import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AnimalField } from '@/components/shared/fields/AnimalField';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { DateField } from '@/components/shared/fields/DateField';
import { SelectField } from '@/components/shared/fields/SelectField';
import { TextField } from '@/components/shared/fields/TextField';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { getWorkflowOptions } from '@/services/api';
import type { taskFormSchema } from '../task-form';
import { TeamMemberField } from './TeamMemberField';

export function TaskFields({ form: { control } }: { form: FormOf<typeof taskFormSchema> }) {
  const [animal, assigneeId] = useWatch({ control, name: ['animal', 'assigneeId'] });
  const steps = useApiQuery(getWorkflowOptions()).data?.steps ?? [];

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
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
        <View className="grow basis-[170px]">
          <DateField control={control} name="dueDate" label={t('tasks.fields.dueDate')} />
        </View>
        <View className="grow basis-[145px]">
          <DateField
            control={control}
            name="dueTime"
            label={t('tasks.fields.dueTime')}
            mode="time"
            isOptional
          />
        </View>
      </View>
      <TeamMemberField
        control={control}
        name="assigneeId"
        label={t('tasks.fields.assignee')}
        noneLabel={t('tasks.fields.noAssignee')}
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
          options={[
            { value: null, label: t('common.none') },
            ...steps.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </>
  );
}
