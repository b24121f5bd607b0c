import { formatMoney } from '../../lib/format.ts';
import type { Organisation } from '../organisations/organisations.tables.ts';
import type { Donation } from './donations.tables.ts';

// The wording follows the IRS rules for written acknowledgments and quid pro quo contributions.

export const IN_KIND_NOTICE = 'The donor is responsible for determining the value of donated goods.';

/** Names the amount of money, or the goods without their value. */
export function describeGift(organisation: Organisation, donation: Donation): string {
  return donation.kind === 'money' ? formatMoney(organisation, donation.amountCents) : donation.description;
}

export function getDeductibleCents({ amountCents, benefitValueCents }: Donation): number {
  return Math.max(0, amountCents - (benefitValueCents ?? 0));
}

export function getDisclosure(organisation: Organisation, donation: Donation): string {
  if (donation.benefitValueCents === null)
    return 'No goods or services were provided in exchange for this gift.';
  const benefitValue = formatMoney(organisation, donation.benefitValueCents);
  const excess =
    donation.kind === 'money' ? `, ${formatMoney(organisation, getDeductibleCents(donation))},` : '';
  const benefit = donation.benefitDescription.replace(/\.$/, '');
  return (
    `In exchange for this gift we provided: ${benefit}. Our good-faith estimate of its value is ` +
    `${benefitValue}. Only the excess of the gift over that value${excess} may be tax-deductible.`
  );
}
