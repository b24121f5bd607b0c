import { z } from 'zod';
import type { PersonChoice } from '@/components/shared/fields/PersonField';
import {
  allowEmpty,
  createOptionalChoiceSchema,
  createRequiredChoiceSchema,
  moneySchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import { toMoneyInput } from '@/lib/numbers';
import type { Donation, DonationKind, PaymentMethod } from '@/services/api';

/** Which fields are required depends on `kind`; the server checks that and clears those that do not apply. */
export const donationFormSchema = z.object({
  kind: createRequiredChoiceSchema<DonationKind>(),
  person: createOptionalChoiceSchema<PersonChoice>(),
  date: requiredTextSchema,
  /** The amount of a gift of money, or the estimated value of goods. */
  amountCents: allowEmpty(moneySchema),
  method: createRequiredChoiceSchema<PaymentMethod>(),
  description: textSchema,
  benefitDescription: textSchema,
  benefitValueCents: allowEmpty(moneySchema),
  notes: textSchema,
});

type DonationFormValues = z.input<typeof donationFormSchema>;

export function toDonationFormValues(
  donation: Partial<Omit<Donation, 'person'>> & Pick<DonationFormValues, 'person' | 'date'>,
): DonationFormValues {
  return {
    kind: donation.kind ?? 'money',
    person: donation.person,
    date: donation.date,
    amountCents: toMoneyInput(
      donation.kind === 'in_kind' ? donation.estimatedValueCents : donation.amountCents,
    ),
    method: donation.method ?? 'card',
    description: donation.description ?? '',
    benefitDescription: donation.benefitDescription ?? '',
    benefitValueCents: toMoneyInput(donation.benefitValueCents),
    notes: donation.notes ?? '',
  };
}

export function toDonationBody({ person, ...values }: z.output<typeof donationFormSchema>) {
  return { ...values, personId: person?.id ?? null, estimatedValueCents: values.amountCents };
}
