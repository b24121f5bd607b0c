import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getDonationOptions, updateDonationMutation, type Donation } from '@/services/api';
import { DonationFields } from '../components/DonationFields';
import { donationFormSchema, toDonationBody, toDonationFormValues } from '../donation-form';

function EditDonationForm({ donation }: { donation: Donation }) {
  const form = useRecordForm(donationFormSchema, donation, toDonationFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateDonationMutation(), { form });
  const submitChanges = form.handleSubmit((values) => {
    const { updatedAt } = form.getChanges(values);
    return save({ path: { id: donation.id }, body: { ...toDonationBody(values), updatedAt } });
  });

  return (
    <FormScreen
      title={t('donations.editDonation')}
      subtitle={donation.number}
      form={form}
      isSaving={isSaving}
      onSubmit={submitChanges}
    >
      <DonationFields form={form} />
    </FormScreen>
  );
}

export function EditDonationScreen() {
  const { donationId } = useRouteParams<'EditDonation'>();
  const query = useApiQuery(getDonationOptions({ path: { id: donationId } }));
  return (
    <QueryScreen title={t('donations.editDonation')} query={query}>
      {(donation) => <EditDonationForm donation={donation} />}
    </QueryScreen>
  );
}
