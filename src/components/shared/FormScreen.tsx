import type { FormHandle } from '@/hooks/useAppForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { t } from '@/i18n';
import { Button, type ButtonProps } from './Button';
import { ScreenScaffold, type ScreenScaffoldProps } from './ScreenScaffold';

export interface FormProps {
  form: FormHandle;
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  isSaving: boolean;
  onSubmit: () => void;
}

type FormScreenProps = FormProps &
  Pick<ScreenScaffoldProps, 'title' | 'subtitle' | 'actions' | 'headerContent' | 'onBack' | 'children'>;

/** A screen of fields with a pinned submit button. Leaving it with unsaved changes asks first. */
export function FormScreen({
  form,
  submitLabel = t('common.save'),
  submitVariant,
  isSaving,
  onSubmit,
  ...scaffoldProps
}: FormScreenProps) {
  useUnsavedChangesGuard(form);
  return (
    <ScreenScaffold
      {...scaffoldProps}
      isNarrow
      isRefreshable={false}
      footer={
        <Button label={submitLabel} variant={submitVariant} isBusy={isSaving} isFlexible onPress={onSubmit} />
      }
    />
  );
}
