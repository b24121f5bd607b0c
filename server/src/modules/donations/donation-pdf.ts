import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { getToday } from '../../lib/dates.ts';
import { formatDate, formatMoney } from '../../lib/format.ts';
import { sumBy } from '../../lib/sum.ts';
import type { PdfBlock } from '../../pdf/blocks.ts';
import { renderPdfDownload } from '../../pdf/render-pdf.ts';
import {
  createAmountPanel,
  createParagraphs,
  createVoidNotice,
  formatPostalAddress,
  PAYMENT_METHOD_LABELS,
} from '../invoices/financial-document.ts';
import type { Organisation } from '../organisations/organisations.tables.ts';
import { people } from '../people/people.tables.ts';
import { getDeductibleCents, getDisclosure, IN_KIND_NOTICE } from './donation-wording.ts';
import { donations, type Donation } from './donations.tables.ts';
import { getDonorStatement } from './donor-statements.service.ts';

/** Returns no block when all of `gifts` are in kind, because their value is never stated. */
function createGiftPanel(organisation: Organisation, label: string, gifts: Donation[]): PdfBlock[] {
  const totalCents = sumBy(gifts, (gift) => gift.amountCents);
  return totalCents > 0 ? [createAmountPanel(label, formatMoney(organisation, totalCents))] : [];
}

function createTaxBlocks(organisation: Organisation, gifts: Donation[], disclosures: string[]): PdfBlock[] {
  return [
    { type: 'heading', text: 'For your tax records' },
    ...createParagraphs([
      ...disclosures,
      gifts.some((gift) => gift.kind === 'in_kind') ? IN_KIND_NOTICE : '',
      organisation.taxStatusStatement,
    ]),
  ];
}

function listStatementDisclosures(organisation: Organisation, gifts: Donation[]): string[] {
  const disclosures = gifts
    .filter((gift) => gift.benefitValueCents !== null)
    .map((gift) => `${gift.number}: ${getDisclosure(organisation, gift)}`);
  if (disclosures.length === gifts.length) return disclosures;
  const subject = disclosures.length === 0 ? 'these gifts' : 'the other gifts';
  return [...disclosures, `No goods or services were provided in exchange for ${subject}.`];
}

function createStatementTotals(organisation: Organisation, gifts: Donation[]): PdfBlock {
  const totalCents = sumBy(gifts, (gift) => gift.amountCents);
  const deductibleCents = sumBy(gifts, (gift) => getDeductibleCents(gift));
  const total = { label: 'Total gifts of money', value: formatMoney(organisation, totalCents), isBold: true };
  const netTotal = {
    label: 'Net of goods and services received',
    value: formatMoney(organisation, deductibleCents),
  };
  return { type: 'totals', totals: deductibleCents < totalCents ? [total, netTotal] : [total] };
}

export function renderDonationReceiptPdf(context: OrgContext, donationId: string) {
  const { organisation } = context;
  const donation = getRecord(context, donations, donationId);
  const donor = donation.personId
    ? formatPostalAddress(getRecord(context, people, donation.personId))
    : 'Anonymous';
  return renderPdfDownload(context, {
    title: `Donation receipt ${donation.number}`,
    subtitle: 'Thank you for helping the animals in our care.',
    blocks: [
      ...createVoidNotice(donation),
      ...createGiftPanel(organisation, 'Amount of your gift', [donation]),
      {
        type: 'fields',
        fields: [
          { label: 'Donor', value: donor },
          { label: 'Date of gift', value: formatDate(organisation, donation.date) },
          { label: 'Goods given', value: donation.description },
          { label: 'Method', value: donation.method && PAYMENT_METHOD_LABELS[donation.method] },
          { label: 'Received by', value: organisation.name },
          { label: 'Our tax ID', value: organisation.taxId },
        ],
      },
      ...createTaxBlocks(organisation, [donation], [getDisclosure(organisation, donation)]),
    ],
  });
}

export function renderDonorStatementPdf(context: OrgContext, personId: string, year: number) {
  const { organisation } = context;
  const { donor, gifts } = getDonorStatement(context, personId, year);
  return renderPdfDownload(context, {
    title: `Donor statement ${year}`,
    subtitle: 'Thank you for helping the animals in our care.',
    blocks: [
      ...createGiftPanel(organisation, `Your gifts of money in ${year}`, gifts),
      {
        type: 'fields',
        fields: [
          { label: 'Donor', value: formatPostalAddress(donor) },
          { label: 'Statement date', value: formatDate(organisation, getToday(context)) },
          { label: 'Received by', value: organisation.name },
          { label: 'Our tax ID', value: organisation.taxId },
        ],
      },
      {
        type: 'table',
        columns: [
          { header: 'Date', weight: 1.4 },
          { header: 'Receipt' },
          { header: 'Gift', weight: 3 },
          { header: 'Amount', align: 'right', weight: 1.2 },
        ],
        rows: gifts.map((gift) => [
          formatDate(organisation, gift.date),
          gift.number,
          gift.method ? PAYMENT_METHOD_LABELS[gift.method] : gift.description,
          gift.kind === 'money' ? formatMoney(organisation, gift.amountCents) : 'In kind',
        ]),
      },
      createStatementTotals(organisation, gifts),
      ...createTaxBlocks(organisation, gifts, listStatementDisclosures(organisation, gifts)),
    ],
  });
}
