import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { FormSheet } from '@/components/shared/FormSheet';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import {
  renewLicenceMutation,
  updateLicenceMutation,
  voidLicenceMutation,
  type Licence,
} from '@/services/api';
import { LicenceFields } from '../components/LicenceFields';
import { licenceFormSchema, toLicenceFormValues } from '../licence-form';

interface LicenceSheetProps {
  licence: Licence;
  onClose: () => void;
}

export function RenewLicenceSheet({ licence, onClose }: LicenceSheetProps) {
  const form = useAppForm(licenceFormSchema, {
    ...toLicenceFormValues(licence),
    issueDate: useFormat().getToday(),
    expiryDate: licence.renewalExpiryDate ?? '',
    notes: '',
  });
  const { save, isSaving } = useSave(renewLicenceMutation(), {
    form,
    successMessage: (renewal) => t('licences.licenceRenewed', { date: formatDate(renewal.expiryDate) }),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('licences.renewLicence')}
      subtitle={licence.animal.displayName}
      leading={<AnimalPhoto animal={licence.animal} />}
      form={form}
      submitLabel={t('licences.renewLicence')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ animalId, ...body }) => save({ path: { id: licence.id }, body }))}
      onClose={onClose}
    >
      <LicenceFields form={form} />
    </FormSheet>
  );
}

export function EditLicenceSheet({ licence, onClose }: LicenceSheetProps) {
  const form = useRecordForm(licenceFormSchema, licence, toLicenceFormValues);
  const { save, isSaving } = useSave(updateLicenceMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('licences.editLicence')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({ path: { id: licence.id }, body: form.getChanges(values) }),
      )}
      onClose={onClose}
    >
      <LicenceFields form={form} />
    </FormSheet>
  );
}

export function VoidLicenceSheet({ licence, onClose }: LicenceSheetProps) {
  return (
    <SaveReasonSheet
      title={t('licences.voidLicence')}
      message={t('licences.voidMessage')}
      mutation={voidLicenceMutation()}
      recordId={licence.id}
      successMessage={t('licences.licenceVoided')}
      onClose={onClose}
    />
  );
}
