import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { DateField } from '@/components/shared/fields/DateField';
import { KennelField } from '@/components/shared/fields/KennelField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { endFosterMutation, type OutcomeSummary } from '@/services/api';
import { endFosterFormSchema } from '../outcome-forms';

export function EndFosterSheet({ foster, onClose }: { foster: OutcomeSummary; onClose: () => void }) {
  const { getToday } = useFormat();
  const form = useAppForm(endFosterFormSchema, { date: getToday(), kennel: null });
  const { save, isSaving } = useSave(endFosterMutation(), {
    form,
    successMessage: t('outcomes.returnToCare.done', { name: foster.animal.displayName }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('outcomes.foster.end')}
      subtitle={joinDetails(foster.animal.displayName, foster.person?.name)}
      leading={<AnimalPhoto animal={foster.animal} />}
      form={form}
      submitLabel={t('outcomes.returnToCare.submit')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ date, kennel }) =>
        save({ path: { id: foster.id }, body: { date, kennelId: kennel?.id } }),
      )}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="date"
        label={t('outcomes.returnToCare.date')}
        minDate={foster.date}
        maxDate={getToday()}
      />
      <KennelField
        control={form.control}
        name="kennel"
        label={t('outcomes.returnToCare.kennel')}
        isOptional
      />
    </FormSheet>
  );
}
