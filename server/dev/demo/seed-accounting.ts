import { and, eq, isNull } from 'drizzle-orm';
import { countDaysBetween } from '../../src/lib/dates.ts';
import type { CreateDonationInput } from '../../src/modules/donations/donations.schemas.ts';
import { createDonation } from '../../src/modules/donations/donations.service.ts';
import { stays } from '../../src/modules/animals/animals.tables.ts';
import { createExpense } from '../../src/modules/expenses/expenses.service.ts';
import type { ExpenseCategory } from '../../src/modules/expenses/expenses.tables.ts';
import { createInvoice, issueInvoice, voidInvoice } from '../../src/modules/invoices/invoices.service.ts';
import {
  invoices,
  type InvoiceLine,
  type PaymentMethod,
} from '../../src/modules/invoices/invoices.tables.ts';
import { recordPayment } from '../../src/modules/invoices/payments.service.ts';
import { people } from '../../src/modules/people/people.tables.ts';
import type { DemoShelter } from './demo-shelter.ts';

const HISTORY_DAY_COUNT = 365;
const DONOR_COUNT = 30;
const METHODS: PaymentMethod[] = ['card', 'card', 'card', 'cash', 'cheque', 'online'];
const GIFT_AMOUNTS = [20, 25, 25, 50, 50, 75, 100, 100, 150, 250, 500];
const GOODS = [
  '12 fleece blankets',
  '4 bags of puppy food',
  '2 wire crates',
  '1 cat tree and 3 scratching posts',
];

type CostRow = [category: ExpenseCategory, description: string, vendor: string, typicalCents: number];

const MONTHLY_COSTS: CostRow[] = [
  ['food', 'Dog and cat food', 'Valley Animal Supply', 52_000],
  ['facilities', 'Electricity and water', 'Willow Creek Utilities', 43_000],
  ['supplies', 'Litter and disinfectant', 'Valley Animal Supply', 21_000],
  ['medication', 'Vaccines and antibiotics', 'North Coast Veterinary Supply', 34_000],
  ['transport', 'Fuel for the van', 'Orchard Lane Fuel', 12_000],
  ['administration', 'Phone and internet', 'Redwood Telecom', 9000],
];

const ANIMAL_COSTS: CostRow[] = [
  ['grooming', 'Bath and nail trim', 'Muddy Paws Grooming', 3500],
  ['food', 'Sensitive-stomach diet', 'Valley Animal Supply', 2800],
  ['supplies', 'Bed and toys', 'Valley Animal Supply', 1900],
];

function addOutcomePayments({ random, getContext, getDate }: DemoShelter): void {
  const { db, orgId } = getContext('bookkeeper');
  const unpaidInvoices = db
    .select()
    .from(invoices)
    .where(and(eq(invoices.orgId, orgId), eq(invoices.status, 'sent')))
    .all();
  for (const { id, date, totalCents, paidCents } of unpaidInvoices) {
    recordPayment(
      getContext('coordinator', { daysAgo: countDaysBetween(date, getDate(0)), time: '16:30' }),
      id,
      {
        amountCents: totalCents - paidCents,
        method: random.pickItem(METHODS),
        shouldEmailReceipt: false,
      },
    );
  }
}

function createLine(
  description: string,
  quantity: number,
  unitPriceCents: number,
  isTaxable = true,
): InvoiceLine {
  return { description, quantity, unitPriceCents, isTaxable };
}

function addServiceInvoices({ random, getContext, getDate }: DemoShelter, personIds: string[]): void {
  const context = getContext('bookkeeper');
  const createDraft = (daysAgo: number, lines: InvoiceLine[]) =>
    createInvoice(getContext('bookkeeper', { daysAgo }), {
      personId: random.pickItem(personIds),
      dueDate: getDate(30 - daysAgo),
      notes: 'Pay by card or cash at the front desk, or by cheque to Willow Creek Animal Shelter.',
      lines,
    }).id;

  issueInvoice(
    context,
    createDraft(41, [
      createLine('Quarantine boarding, per night', 10, 1800, false),
      createLine('Rabies vaccination', 1, 2000),
    ]),
  );
  voidInvoice(
    context,
    createDraft(20, [createLine('Humane trap rental, per week', 2, 1500)]),
    'Entered twice',
  );
  const partPaidId = createDraft(12, [
    createLine('Boarding, per night', 6, 1800, false),
    createLine('Microchip and registration', 1, 2500),
    createLine('Flea treatment', 2, 1450),
  ]);
  recordPayment(getContext('bookkeeper', { daysAgo: 5 }), partPaidId, {
    amountCents: 8000,
    method: 'cheque',
    reference: 'No. 2041',
    shouldEmailReceipt: false,
  });
  issueInvoice(context, createDraft(3, [createLine('Puppy class, six weeks', 1, 9000)]));
  createDraft(0, [createLine('Community room hire, per hour', 2.5, 3000)]);
}

function pickGift({ random }: DemoShelter): CreateDonationInput {
  if (random.nextBoolean(0.12)) {
    return {
      kind: 'in_kind',
      description: random.pickItem(GOODS),
      estimatedValueCents: random.nextInteger(6, 18) * 1000,
    };
  }
  if (random.nextBoolean(0.05)) {
    return {
      amountCents: 10_000,
      method: 'card',
      benefitDescription: 'Supporters’ dinner',
      benefitValueCents: 4000,
    };
  }
  return { amountCents: random.pickItem(GIFT_AMOUNTS) * 100, method: random.pickItem(METHODS) };
}

function addDonations(shelter: DemoShelter, personIds: string[]): void {
  const { random, getContext } = shelter;
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= random.nextInteger(1, 4)) {
    const personId = random.nextBoolean(0.85) ? random.pickItem(personIds) : null;
    createDonation(getContext('bookkeeper', { daysAgo }), { ...pickGift(shelter), personId });
  }
}

function addExpenses({ random, getContext, getDate }: DemoShelter): void {
  const context = getContext('bookkeeper');
  const addCost = (
    [category, description, vendor, typicalCents]: CostRow,
    date: string,
    animalId?: string,
  ) => {
    const amountCents = Math.round(typicalCents * (0.8 + random.nextFraction() * 0.4));
    createExpense(context, { category, description, vendor, date, animalId, amountCents });
  };

  MONTHLY_COSTS.forEach((cost, index) => {
    for (let daysAgo = 1 + index * 5; daysAgo < HISTORY_DAY_COUNT; daysAgo += 30)
      addCost(cost, getDate(-daysAgo));
  });
  const openStays = context.db
    .select()
    .from(stays)
    .where(and(eq(stays.orgId, context.orgId), isNull(stays.outcomeDate)))
    .all();
  for (const { intakeDate, animalId } of openStays.filter(() => random.nextBoolean(0.35))) {
    addCost(random.pickItem(ANIMAL_COSTS), intakeDate, animalId);
  }
}

export function seedAccounting(shelter: DemoShelter): void {
  const { db, orgId } = shelter.getContext('bookkeeper');
  const personIds = db
    .select({ id: people.id })
    .from(people)
    .where(eq(people.orgId, orgId))
    .orderBy(people.createdAt, people.phone)
    .limit(DONOR_COUNT)
    .all()
    .map(({ id }) => id);

  addOutcomePayments(shelter);
  addServiceInvoices(shelter, personIds);
  addDonations(shelter, personIds);
  addExpenses(shelter);
}
