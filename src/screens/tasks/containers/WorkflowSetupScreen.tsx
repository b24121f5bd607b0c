import { useState } from 'react';
import { Banner } from '@/components/shared/Banner';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { getWorkflowOptions, type WorkflowStep } from '@/services/api';
import { WorkflowStepCard } from '../components/WorkflowStepCard';
import { StepActionsSheet } from './StepActionsSheet';
import { StepNameSheet } from './StepNameSheet';

type OpenSheet = { name: 'actions'; step: WorkflowStep } | { name: 'stepName'; step?: WorkflowStep };

export function WorkflowSetupScreen() {
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('workflow:configure');
  const query = useApiQuery(getWorkflowOptions());
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);

  return (
    <ScreenScaffold
      title={t('workflow.setup.title')}
      isNarrow
      primaryAction={
        canEdit
          ? { icon: 'add', label: t('workflow.setup.addStep'), onPress: () => setSheet({ name: 'stepName' }) }
          : undefined
      }
    >
      <Banner
        tone="info"
        icon="information-circle-outline"
        title={t('workflow.setup.introduction')}
        message={t('workflow.setup.introductionMessage')}
      />
      <QueryBoundary query={query}>
        {({ steps, templates }) =>
          steps.map((step, index) => (
            <WorkflowStepCard
              key={step.id}
              step={step}
              stepNumber={index + 1}
              templates={templates.filter((template) => template.stepId === step.id)}
              canEdit={canEdit}
              onOpenActions={() => setSheet({ name: 'actions', step })}
              onAddTemplate={() => navigation.navigate('NewTaskTemplate', { stepId: step.id })}
              onEditTemplate={({ id }) => navigation.navigate('EditTaskTemplate', { templateId: id })}
            />
          ))
        }
      </QueryBoundary>
      {sheet?.name === 'stepName' && <StepNameSheet step={sheet.step} onClose={closeSheet} />}
      {sheet?.name === 'actions' && (
        <StepActionsSheet
          step={sheet.step}
          steps={query.data?.steps ?? []}
          onRename={() => setSheet({ name: 'stepName', step: sheet.step })}
          onClose={closeSheet}
        />
      )}
    </ScreenScaffold>
  );
}
