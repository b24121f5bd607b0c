import type { PersonChoice } from '@/components/shared/fields/PersonField';
import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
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
  const { personId = '' } = useRouteParams<'NewDonation'>() ?? {};
  const query = useApiQuery({ ...getPersonOptions({ path: { id: personId } }), enabled: personId !== '' });
  if (!personId) return <NewDonationForm initialPerson={null} />;
  return (
    <QueryScreen title={t('donations.newDonation')} query={query}>
      {(person) => <NewDonationForm initialPerson={person} />}
    </QueryScreen>
  );
}
