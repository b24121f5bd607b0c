import { useWatch } from 'react-hook-form';
import { ChipsField, MultiChipsField } from '@/components/shared/fields/ChipsField';
import { SelectField } from '@/components/shared/fields/SelectField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { ListGroup } from '@/components/shared/ListGroup';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { WorkflowStep } from '@/services/api';
import type { templateFormSchema } from '../template-form';

interface TemplateFieldsProps {
  form: FormOf<typeof templateFormSchema>;
  steps: WorkflowStep[];
}

export function TemplateFields({ form: { control }, steps }: TemplateFieldsProps) {
  const stepId = useWatch({ control, name: 'stepId' });
  const isFollowUp = steps.some((step) => step.id === stepId && step.isFollowUpStep);
  return (
    <>
      <TextField control={control} name="title" label={t('tasks.fields.title')} maxLength={200} />
      <ChipsField
        control={control}
        name="stepId"
        label={t('tasks.fields.step')}
        options={steps.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <SelectField
        control={control}
        name="role"
        label={t('workflow.setup.role')}
        options={toOptions(t('labels.role', { returnObjects: true }))}
      />
      <TextField
        control={control}
        name="dueOffsetDays"
        kind="integer"
        label={t(isFollowUp ? 'workflow.setup.daysAfterAdoption' : 'workflow.setup.daysAfterIntake')}
        hint={t('workflow.setup.dueOffsetHint')}
      />
      <MultiChipsField
        control={control}
        name="species"
        label={t('workflow.setup.species')}
        hint={t('workflow.setup.conditionHint')}
        options={toOptions(t('labels.species', { returnObjects: true }))}
      />
      <MultiChipsField
        control={control}
        name="intakeTypes"
        label={t('workflow.setup.intakeTypes')}
        hint={t('workflow.setup.conditionHint')}
        options={toOptions(t('labels.intakeType', { returnObjects: true }))}
      />
      <ListGroup>
        <SwitchField
          control={control}
          name="isSkippedIfSterilised"
          label={t('workflow.setup.skipIfSterilised')}
        />
      </ListGroup>
    </>
  );
}
