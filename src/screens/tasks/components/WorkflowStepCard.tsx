import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { TaskTemplate, WorkflowStep } from '@/services/api';

interface WorkflowStepCardProps {
  step: WorkflowStep;
  stepNumber: number;
  templates: TaskTemplate[];
  canEdit: boolean;
  onOpenActions: () => void;
  onAddTemplate: () => void;
  onEditTemplate: (template: TaskTemplate) => void;
}

function describeTemplate({ role, species, intakeTypes, isSkippedIfSterilised }: TaskTemplate): string {
  return joinDetails(
    t(`labels.role.${role}`),
    species.map((value) => t(`labels.species.${value}`)).join(', '),
    intakeTypes.map((value) => t(`labels.intakeType.${value}`)).join(', '),
    isSkippedIfSterilised && t('workflow.setup.unlessSterilised'),
  );
}

export function WorkflowStepCard({
  step,
  stepNumber,
  templates,
  canEdit,
  onOpenActions,
  onAddTemplate,
  onEditTemplate,
}: WorkflowStepCardProps) {
  return (
    <ListGroup>
      <View className="min-h-14 flex-row items-center gap-3 py-2">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-primary">
          <AppText variant="label" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {stepNumber}
          </AppText>
        </View>
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {step.name}
          </AppText>
          {(step.isHoldStep || step.isFollowUpStep) && (
            <AppText variant="caption" color={step.isHoldStep ? 'warning' : 'success'}>
              {t(step.isHoldStep ? 'workflow.setup.holdStep' : 'workflow.setup.followUpStep')}
            </AppText>
          )}
        </View>
        {canEdit && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('workflow.setup.stepActions', { step: step.name })}
            onPress={onOpenActions}
          />
        )}
      </View>
      {templates.map((template) => (
        <ListRow
          key={template.id}
          title={template.title}
          subtitle={describeTemplate(template)}
          trailing={<Badge label={t('workflow.setup.dueOffset', { count: template.dueOffsetDays })} />}
          onPress={canEdit ? () => onEditTemplate(template) : undefined}
        />
      ))}
      {canEdit && (
        <Button
          label={t('workflow.setup.addTemplate')}
          accessibilityLabel={t('workflow.setup.addTemplateTo', { step: step.name })}
          icon="add"
          variant="text"
          size="small"
          onPress={onAddTemplate}
        />
      )}
    </ListGroup>
  );
}
