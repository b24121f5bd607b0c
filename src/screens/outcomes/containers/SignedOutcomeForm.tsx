import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { FormScreen } from '@/components/shared/FormScreen';
import { HoldRefusalSheet } from '@/components/shared/holds/HoldRefusalSheet';
import { ListGroup } from '@/components/shared/ListGroup';
import { ReasonSheet } from '@/components/shared/ReasonSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { toMoneyInput } from '@/lib/numbers';
import {
  createOutcomeMutation,
  getOutcomeQueryKey,
  type ErrorBody,
  type OutcomeDefaults,
  type SignedOutcomeType,
} from '@/services/api';
import { SignedOutcomeFields } from '../components/SignedOutcomeFields';
import { StepProgress } from '../components/StepProgress';
import { signedOutcomeFormSchema } from '../outcome-forms';

export function SignedOutcomeForm({
  type,
  defaults,
}: {
  type: SignedOutcomeType;
  defaults: OutcomeDefaults;
}) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { canWrite } = usePermissions();
  const { getToday } = useFormat();
  const [refusal, setRefusal] = useState<ErrorBody | null>(null);
  const form = useAppForm(signedOutcomeFormSchema, {
    person: defaults.person ?? null,
    additionalAnimals: [],
    date: getToday(),
    feeCents: toMoneyInput(defaults.feeCents),
    isFeeTaxable: true,
    templateId: defaults.templates.find((template) => template.isDefault)?.id ?? null,
    isKeptListed: false,
    notes: '',
  });
  const { save, isSaving } = useSave(createOutcomeMutation(), {
    form,
    onRefusal: {
      active_hold: setRefusal,
      ...(canWrite('outcomes:override') && { person_restricted: setRefusal }),
    },
    onSuccess(outcome) {
      // The contract can then be signed even if the connection drops now.
      queryClient.setQueryData(getOutcomeQueryKey({ path: { id: outcome.id } }), outcome, { updatedAt: 0 });
      navigation.replace('SignContract', { outcomeId: outcome.id });
    },
  });

  function submitForm(overrideReason?: string) {
    return form.handleSubmit(({ person, additionalAnimals, ...values }) => {
      const ids = {
        animalId: defaults.animal.id,
        personId: person.id,
        additionalAnimalIds: additionalAnimals.map(({ id }) => id),
      };
      return save({ body: { ...values, ...ids, type, overrideReason } });
    })();
  }

  return (
    <FormScreen
      title={t(`labels.outcomeType.${type}`)}
      headerContent={<StepProgress step="details" />}
      form={form}
      submitLabel={t('outcomes.form.submit')}
      isSaving={isSaving}
      onSubmit={() => submitForm()}
    >
      <ListGroup>
        <AnimalLinkRow animal={defaults.animal} />
      </ListGroup>
      <SignedOutcomeFields control={form.control} defaults={defaults} type={type} />
      {refusal?.code === 'active_hold' && (
        <HoldRefusalSheet error={refusal} onClose={() => setRefusal(null)} onReleased={() => submitForm()} />
      )}
      {refusal?.code === 'person_restricted' && (
        <ReasonSheet
          title={t('outcomes.form.overrideTitle')}
          message={t('outcomes.form.overrideMessage', { refusal: refusal.message })}
          submitLabel={t('outcomes.form.override')}
          isSaving={isSaving}
          onSubmit={submitForm}
          onClose={() => setRefusal(null)}
        />
      )}
    </FormScreen>
  );
}
