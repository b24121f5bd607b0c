import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/shared/fields/DateField';
import { MoneyField } from '@/components/shared/fields/MoneyField';
import { PersonField } from '@/components/shared/fields/PersonField';
import { SelectField } from '@/components/shared/fields/SelectField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { ListGroup } from '@/components/shared/ListGroup';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { OutcomeDefaults, SignedOutcomeType } from '@/services/api';
import type { signedOutcomeFormSchema } from '../outcome-forms';
import { AdditionalAnimalsField } from './AdditionalAnimalsField';

/** Foster carers and rescue partners come back, whereas an adopter or an owner is usually new. */
const SUGGESTED_ROLES = {
  adoption: undefined,
  foster: 'foster',
  rescue: 'rescue_partner',
  return_to_owner: undefined,
} as const;

interface SignedOutcomeFieldsProps {
  control: FormOf<typeof signedOutcomeFormSchema>['control'];
  defaults: OutcomeDefaults;
}

function TaxField({ control, defaults }: SignedOutcomeFieldsProps) {
  const hasFee = useWatch({ control, name: 'feeCents', compute: (text) => /[1-9]/.test(text) });
  if (!hasFee || defaults.taxRatePercent === 0) return null;
  return (
    <ListGroup>
      <SwitchField
        control={control}
        name="isFeeTaxable"
        label={t('outcomes.form.addTax')}
        hint={t('outcomes.form.taxHint', { rate: formatNumber(defaults.taxRatePercent) })}
      />
    </ListGroup>
  );
}

export function SignedOutcomeFields({
  control,
  defaults,
  type,
}: SignedOutcomeFieldsProps & { type: SignedOutcomeType }) {
  const { getToday } = useFormat();
  return (
    <>
      <PersonField
        control={control}
        name="person"
        label={t(`outcomes.personLabel.${type}`)}
        placeholder={t('outcomes.form.choosePerson')}
        suggestedRole={SUGGESTED_ROLES[type]}
      />
      {(type === 'foster' || type === 'rescue') && (
        <AdditionalAnimalsField
          control={control}
          name="additionalAnimals"
          label={t('outcomes.form.otherAnimals')}
          hint={t('outcomes.form.otherAnimalsHint')}
          mainAnimalId={defaults.animal.id}
          littermates={defaults.littermates}
          filter={{ scope: type === 'foster' ? 'on_site' : 'current' }}
        />
      )}
      {type === 'foster' && (
        <ListGroup>
          <SwitchField
            control={control}
            name="isKeptListed"
            label={t('outcomes.form.keepListed')}
            hint={t('outcomes.form.keepListedHint')}
          />
        </ListGroup>
      )}
      <MoneyField control={control} name="feeCents" label={t('outcomes.form.fee')} />
      <TaxField control={control} defaults={defaults} />
      <SelectField
        control={control}
        name="templateId"
        label={t('outcomes.form.template')}
        options={defaults.templates.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField
        control={control}
        name="date"
        label={t('common.date')}
        minDate={defaults.intakeDate ?? undefined}
        maxDate={getToday()}
      />
      <TextField
        control={control}
        name="notes"
        label={t('outcomes.form.notes')}
        hint={t('outcomes.form.notesHint')}
        multiline
      />
    </>
  );
}
