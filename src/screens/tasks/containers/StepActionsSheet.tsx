import { ActionSheet } from '@/components/shared/ActionSheet';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { archiveWorkflowStepMutation, updateWorkflowStepMutation, type WorkflowStep } from '@/services/api';

interface StepActionsSheetProps {
  step: WorkflowStep;
  steps: WorkflowStep[];
  onRename: () => void;
  onClose: () => void;
}

export function StepActionsSheet({ step, steps, onRename, onClose }: StepActionsSheetProps) {
  const update = useSave(updateWorkflowStepMutation(), { successMessage: t('common.saved') });
  const removal = useSave(archiveWorkflowStepMutation(), {
    confirmation: {
      title: t('workflow.setup.removeStepTitle', { step: step.name }),
      message: t('workflow.setup.removeStepMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('workflow.setup.stepRemoved'),
  });

  const path = { id: step.id };
  const position = steps.findIndex(({ id }) => id === step.id);
  const canMoveEarlier = position > 0 && !step.isFollowUpStep;
  const canMoveLater = steps[position + 1]?.isFollowUpStep === false;
  const isOrdinaryStep = !step.isHoldStep && !step.isFollowUpStep;
  const updateStep = (changes: { position?: number; isHoldStep?: true }) =>
    update.save({ path, body: { ...changes, updatedAt: step.updatedAt } });

  return (
    <ActionSheet
      title={step.name}
      onClose={onClose}
      actions={[
        { icon: 'create-outline', label: t('workflow.setup.rename'), onPress: onRename },
        canMoveEarlier && {
          icon: 'arrow-up',
          label: t('workflow.setup.moveEarlier'),
          onPress: () => updateStep({ position: position - 1 }),
        },
        canMoveLater && {
          icon: 'arrow-down',
          label: t('workflow.setup.moveLater'),
          onPress: () => updateStep({ position: position + 1 }),
        },
        isOrdinaryStep && {
          icon: 'time-outline',
          tone: 'warning',
          label: t('workflow.setup.makeHoldStep'),
          onPress: () => updateStep({ isHoldStep: true }),
        },
        isOrdinaryStep && {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('workflow.setup.removeStep'),
          onPress: () => removal.save({ path }),
        },
      ]}
    />
  );
}
