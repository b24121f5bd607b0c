import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { DateField } from '@/components/shared/fields/DateField';
import { KennelField } from '@/components/shared/fields/KennelField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { PersonLinkRow } from '@/components/shared/PersonLinkRow';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import {
  getCurrentAdoptionOptions,
  getOutcomeOptions,
  recordAdoptionReturnMutation,
  type Outcome,
} from '@/services/api';
import { adoptionReturnFormSchema } from '../outcome-forms';
import { OutcomePaymentCard } from './OutcomePaymentCard';

function AdoptionParties({ adoption }: { adoption: Outcome }) {
  return (
    <ListGroup>
      <AnimalLinkRow
        animal={adoption.animal}
        subtitle={t('outcomes.adoptionReturn.adoptedOn', { date: formatDate(adoption.date) })}
      />
      {adoption.person && (
        <PersonLinkRow person={adoption.person} subtitle={t('outcomes.personLabel.adoption')} />
      )}
    </ListGroup>
  );
}

function RefundOffer({ adoption }: { adoption: Outcome }) {
  const navigation = useAppNavigation();
  const { invoice } = useApiQuery(getOutcomeOptions({ path: { id: adoption.id } })).data ?? adoption;
  return (
    <ScreenScaffold
      title={t('outcomes.adoptionReturn.title')}
      isNarrow
      footer={<Button label={t('common.done')} isFlexible onPress={() => navigation.goBack()} />}
    >
      <AdoptionParties adoption={adoption} />
      <Banner
        tone="success"
        icon="cash-outline"
        title={t('outcomes.adoptionReturn.refundTitle')}
        message={t('outcomes.adoptionReturn.refundMessage')}
      />
      {invoice && <OutcomePaymentCard invoice={invoice} />}
    </ScreenScaffold>
  );
}

function AdoptionReturnForm({
  adoption,
  onRefundable,
}: {
  adoption: Outcome;
  onRefundable: (adoption: Outcome) => void;
}) {
  const navigation = useAppNavigation();
  const { getToday } = useFormat();
  const { animal, returnDeadline } = adoption;
  const form = useAppForm(adoptionReturnFormSchema, { intakeDate: getToday(), kennel: null, reason: '' });
  const intakeDate = useWatch({ control: form.control, name: 'intakeDate' });
  const { save, isSaving } = useSave(recordAdoptionReturnMutation(), {
    form,
    successMessage: t('outcomes.returnToCare.done', { name: animal.displayName }),
    onSuccess: ({ refundableInvoiceId }) =>
      refundableInvoiceId ? onRefundable(adoption) : navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('outcomes.adoptionReturn.title')}
      form={form}
      submitLabel={t('outcomes.returnToCare.submit')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ kennel, ...values }) =>
        save({ path: { id: animal.id }, body: { ...values, kennelId: kennel?.id } }),
      )}
    >
      <AdoptionParties adoption={adoption} />
      {returnDeadline && intakeDate <= returnDeadline ? (
        <Banner
          tone="success"
          icon="calendar-outline"
          title={t('outcomes.adoptionReturn.withinTitle')}
          message={t('outcomes.adoptionReturn.withinMessage', { date: formatDate(returnDeadline) })}
        />
      ) : (
        <Banner
          tone="info"
          icon="calendar-outline"
          title={t('outcomes.adoptionReturn.afterTitle')}
          message={t('outcomes.adoptionReturn.afterMessage')}
        />
      )}
      <DateField
        control={form.control}
        name="intakeDate"
        label={t('outcomes.returnToCare.date')}
        minDate={adoption.date}
        maxDate={getToday()}
      />
      <KennelField
        control={form.control}
        name="kennel"
        label={t('outcomes.returnToCare.kennel')}
        isOptional
      />
      <TextField control={form.control} name="reason" label={t('outcomes.adoptionReturn.reason')} multiline />
    </FormScreen>
  );
}

export function AdoptionReturnScreen() {
  const { animalId } = useRouteParams<'AdoptionReturn'>();
  const [refundableAdoption, setRefundableAdoption] = useState<Outcome>();
  const query = useApiQuery({
    ...getCurrentAdoptionOptions({ path: { id: animalId } }),
    enabled: !refundableAdoption,
  });
  if (refundableAdoption) return <RefundOffer adoption={refundableAdoption} />;
  return (
    <QueryScreen title={t('outcomes.adoptionReturn.title')} query={query}>
      {(adoption) => <AdoptionReturnForm adoption={adoption} onRefundable={setRefundableAdoption} />}
    </QueryScreen>
  );
}
