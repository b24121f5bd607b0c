import { z } from 'zod';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema } from '@/lib/form-schemas';
import { createWorkflowStepMutation, updateWorkflowStepMutation, type WorkflowStep } from '@/services/api';

const stepFormSchema = z.object({ name: requiredTextSchema });

/** Renames `step`, or adds a step when it is undefined. */
export function StepNameSheet({ step, onClose }: { step?: WorkflowStep; onClose: () => void }) {
  const form = useAppForm(stepFormSchema, { name: step?.name ?? '' });
  const saveOptions = { form, successMessage: t('common.saved'), onSuccess: onClose };
  const creation = useSave(createWorkflowStepMutation(), saveOptions);
  const update = useSave(updateWorkflowStepMutation(), saveOptions);

  const submitName = form.handleSubmit(({ name }) =>
    step
      ? update.save({ path: { id: step.id }, body: { name, updatedAt: step.updatedAt } })
      : creation.save({ body: { name } }),
  );

  return (
    <FormSheet
      title={t(step ? 'workflow.setup.rename' : 'workflow.setup.newStep')}
      form={form}
      isSaving={creation.isSaving || update.isSaving}
      onSubmit={submitName}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('workflow.setup.stepName')} maxLength={24} />
    </FormSheet>
  );
}
