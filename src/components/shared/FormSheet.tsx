import { useDiscardConfirmation } from '@/hooks/useUnsavedChangesGuard';
import { t } from '@/i18n';
import { Button } from './Button';
import type { FormProps } from './FormScreen';
import { Sheet, type SheetProps } from './Sheet';

type FormSheetProps = FormProps & Pick<SheetProps, 'title' | 'subtitle' | 'leading' | 'onClose' | 'children'>;

/** A sheet of up to about four fields. Closing it with unsaved changes asks first. */
export function FormSheet({
  form,
  submitLabel = t('common.save'),
  submitVariant,
  isSaving,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps) {
  const confirmDiscard = useDiscardConfirmation(form);
  return (
    <Sheet
      {...sheetProps}
      onClose={async () => {
        if (await confirmDiscard()) onClose();
      }}
      footer={
        <Button label={submitLabel} variant={submitVariant} isBusy={isSaving} isFlexible onPress={onSubmit} />
      }
    />
  );
}
