import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { emailAddressee, getAddressee } from '../invoices/addressee.ts';
import { matchesDocumentFilter } from '../invoices/document-filter.ts';
import { formatSequenceNumber, reserveSequenceNumbers } from '../organisations/sequences.service.ts';
import { addPersonRole } from '../people/people.service.ts';
import { people } from '../people/people.tables.ts';
import { describeGift, getDisclosure } from './donation-wording.ts';
import type {
  CreateDonationInput,
  DonationDetail,
  ListDonationsQuery,
  UpdateDonationInput,
} from './donations.schemas.ts';
import { donations, type Donation } from './donations.tables.ts';

export function formatReceiptNumber(sequenceNumber: number): string {
  return formatSequenceNumber('DON', sequenceNumber);
}

function getActiveDonation(context: OrgContext, id: string): Donation {
  const donation = getRecord(context, donations, id);
  if (donation.voidedAt) throw new BusinessRuleError('donation_void', `${donation.number} is void.`);
  return donation;
}

/** Returns the columns of the gift, with those that do not apply to its `kind` cleared. */
function resolveGift({
  kind = 'money',
  amountCents,
  method,
  description,
  estimatedValueCents,
}: CreateDonationInput) {
  if (kind === 'in_kind') {
    if (!description) throw new ValidationError({ description: 'Describe what was given' });
    return { kind, amountCents: 0, method: null, description, estimatedValueCents };
  }
  if (!amountCents) throw new ValidationError({ amountCents: 'Enter an amount above 0' });
  return { kind, amountCents, method: method ?? 'other', description: '', estimatedValueCents: null };
}

function resolveBenefit({ benefitDescription = '', benefitValueCents }: CreateDonationInput) {
  if (benefitDescription && !benefitValueCents)
    throw new ValidationError({ benefitValueCents: 'Enter its fair value' });
  if (benefitValueCents && !benefitDescription) {
    throw new ValidationError({ benefitDescription: 'Describe what the donor received' });
  }
  return { benefitDescription, benefitValueCents: benefitValueCents || null };
}

function resolveDonationValues(context: OrgContext, input: CreateDonationInput) {
  const { personId, date = getToday(context), notes } = input;
  assertNotInFuture(context, 'date', date);
  return { personId, date, notes, ...resolveGift(input), ...resolveBenefit(input) };
}

export function listDonations(context: OrgContext, query: ListDonationsQuery) {
  const keyset = createKeyset(query, 'desc', [donations.date, donations.sequenceNumber]);
  const rows = context.db
    .select({ donation: donations, person: { id: people.id, name: people.name }, cursor: keyset.cursor })
    .from(donations)
    .leftJoin(people, eq(people.id, donations.personId))
    .where(
      and(
        matchesDocumentFilter(context, donations, query),
        query.kind && eq(donations.kind, query.kind),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ donation, person }) => ({ ...donation, person }));
}

export function getDonation(context: OrgContext, id: string): DonationDetail {
  const donation = getRecord(context, donations, id);
  return {
    ...donation,
    person: donation.personId ? getAddressee(context, donation.personId) : null,
    disclosure: getDisclosure(context.organisation, donation),
  };
}

export function createDonation(context: OrgContext, input: CreateDonationInput): DonationDetail {
  const values = resolveDonationValues(context, input);
  if (values.personId) addPersonRole(context, values.personId, 'donor');
  const sequenceNumber = reserveSequenceNumbers(context, 'donation');
  const { id } = insertRecord(context, donations, {
    ...values,
    sequenceNumber,
    number: formatReceiptNumber(sequenceNumber),
  });
  return getDonation(context, id);
}

export function updateDonation(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateDonationInput,
): DonationDetail {
  const previous = getActiveDonation(context, id);
  assertNotStale(previous, updatedAt);
  if (changes.personId) addPersonRole(context, changes.personId, 'donor');
  updateRecord(context, donations, id, resolveDonationValues(context, { ...previous, ...changes }));
  return getDonation(context, id);
}

export function voidDonation(context: OrgContext, id: string, reason: string): DonationDetail {
  getActiveDonation(context, id);
  updateRecord(context, donations, id, { voidedAt: getNow(context), voidReason: reason });
  return getDonation(context, id);
}

export function emailDonationReceipt(context: OrgContext, id: string): DonationDetail {
  const { organisation } = context;
  const donation = getActiveDonation(context, id);
  if (!donation.personId) {
    throw new BusinessRuleError(
      'no_email_address',
      'An anonymous donation has nobody to email. Share the PDF instead.',
    );
  }
  emailAddressee(context, donation.personId, {
    subject: `Thank you for your gift to ${organisation.name}`,
    paragraphs: [
      `Thank you for your gift on ${formatDate(organisation, donation.date)}: ${describeGift(organisation, donation)}.`,
      getDisclosure(organisation, donation),
      `Receipt ${donation.number} is attached for your records.`,
    ],
    attachments: [{ type: 'donation_receipt', donationId: id }],
  });
  updateRecord(context, donations, id, { emailedAt: getNow(context) });
  return getDonation(context, id);
}
