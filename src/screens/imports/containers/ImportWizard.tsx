import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { HeaderProgress } from '@/components/shared/ProgressBar';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useConfirmation } from '@/context/DialogContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import type { ImportDetail } from '@/services/api';
import { ColumnsStep } from '../components/ColumnsStep';
import { PreviewStep } from '../components/PreviewStep';
import { ValuesStep } from '../components/ValuesStep';
import { getValidationMessage, listSteps, type ImportStep } from '../import-steps';
import { useImportActions } from '../useImportActions';

const STEP_VIEWS = { columns: ColumnsStep, values: ValuesStep, preview: PreviewStep };

export function ImportWizard({ record }: { record: ImportDetail }) {
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const { changeMapping, isChangingMapping, commitImport, isCommitting, discardAction } = useImportActions(
    record.id,
  );
  const [step, setStep] = useState<ImportStep>('columns');

  const steps = listSteps(record);
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];
  const StepView = STEP_VIEWS[step];
  const submitLabel = nextStep
    ? t('imports.continue')
    : t('imports.preview.start', { count: record.preview.importedRowCount });

  async function submitStep() {
    const validationMessage = getValidationMessage(record, step);
    if (validationMessage) return showSnackbar(validationMessage);
    if (nextStep) return setStep(nextStep);
    const isConfirmed =
      record.preview.importedRowCount === 0 ||
      (await requestConfirmation({
        title: t('imports.preview.confirmTitle'),
        message: t('imports.preview.confirmMessage'),
        confirmLabel: t('imports.preview.confirm'),
      }));
    if (isConfirmed) await commitImport();
  }

  return (
    <ScreenScaffold
      // Resets the scroll position for each step.
      key={step}
      title={t('imports.title')}
      subtitle={record.fileName}
      isNarrow
      isRefreshable={false}
      actions={[discardAction]}
      onBack={previousStep && (() => setStep(previousStep))}
      headerContent={
        <HeaderProgress
          value={stepIndex + 1}
          total={steps.length}
          startLabel={t('imports.stepOf', { stepNumber: stepIndex + 1, stepCount: steps.length })}
          endLabel={t(`imports.steps.${step}`)}
        />
      }
      footer={
        <Button
          label={isChangingMapping ? t('imports.checking') : submitLabel}
          isBusy={isChangingMapping || isCommitting}
          isFlexible
          onPress={submitStep}
        />
      }
    >
      {/* A change is based on the last saved mapping, so none is accepted while another is being saved. */}
      <View className="gap-4" style={isChangingMapping && { opacity: 0.6, pointerEvents: 'none' }}>
        <StepView record={record} onChange={changeMapping} />
      </View>
    </ScreenScaffold>
  );
}
