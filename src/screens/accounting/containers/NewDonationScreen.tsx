import type { PersonChoice } from '@/components/shared/fields/PersonField';
import { FormScreen } from '@/components/shared/FormScreen';
import { OptionalRecordScreen } from '@/components/shared/OptionalRecordScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createDonationMutation, getPersonOptions } from '@/services/api';
import { DonationFields } from '../components/DonationFields';
import { donationFormSchema, toDonationBody, toDonationFormValues } from '../donation-form';

function NewDonationForm({ initialPerson }: { initialPerson: PersonChoice | null }) {
  const navigation = useAppNavigation();
  const form = useAppForm(
    donationFormSchema,
    toDonationFormValues({ person: initialPerson, date: useFormat().getToday() }),
  );
  const { save, isSaving } = useSave(createDonationMutation(), {
    form,
    successMessage: ({ number }) => t('donations.donationSaved', { number }),
    onSuccess: ({ id }) => navigation.replace('Donation', { donationId: id }),
  });

  return (
    <FormScreen
      title={t('donations.newDonation')}
      form={form}
      submitLabel={t('donations.saveDonation')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ body: toDonationBody(values) }))}
    >
      <DonationFields form={form} />
    </FormScreen>
  );
}

export function NewDonationScreen() {
  const params = useRouteParams<'NewDonation'>();
  return (
    <OptionalRecordScreen
      title={t('donations.newDonation')}
      recordId={params?.personId}
      getQueryOptions={getPersonOptions}
    >
      {(person) => <NewDonationForm initialPerson={person} />}
    </OptionalRecordScreen>
  );
}
