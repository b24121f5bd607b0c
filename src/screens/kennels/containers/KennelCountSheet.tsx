import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { formatWardName } from '@/components/shared/kennels/kennel-text';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { toNumberInput } from '@/lib/numbers';
import { setKennelCountMutation, type BoardWard } from '@/services/api';
import { kennelCountFormSchema } from '../kennel-forms';

export function KennelCountSheet({ ward, onClose }: { ward: BoardWard; onClose: () => void }) {
  const form = useAppForm(kennelCountFormSchema, { kennelCount: toNumberInput(ward.kennels.length) });
  const { save, isSaving } = useSave(setKennelCountMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={formatWardName(ward.name)}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ kennelCount }) => save({ body: { ward: ward.name, kennelCount } }))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="kennelCount"
        label={t('kennels.setup.count')}
        hint={t('kennels.setup.countHint', { count: ward.kennels.length - ward.freeCount })}
        kind="integer"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
