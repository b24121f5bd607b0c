import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { formatMoney } from '../../lib/format.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { events } from '../calendar/calendar.tables.ts';
import { caseAnimals, caseNotes, caseOffenders, cases } from '../cases/cases.tables.ts';
import { donations } from '../donations/donations.tables.ts';
import { expenses } from '../expenses/expenses.tables.ts';
import { feedAccounts, feedBreedMappings, feedRuns } from '../feeds/feeds.tables.ts';
import { files } from '../files/files.tables.ts';
import { inventoryItems, stockMovements } from '../inventory/inventory.tables.ts';
import { invoices, payments } from '../invoices/invoices.tables.ts';
import { vetVisits } from '../medical/medical.tables.ts';
import { people } from '../people/people.tables.ts';
import { reminders, type Reminder } from '../reminders/reminders.tables.ts';
import { defineResolver, linkTo, type Subject } from './subject-resolver.ts';

function describeParentCase(context: OrgContext, caseId: string): Subject {
  return { parentName: `case ${getRecord(context, cases, caseId).number}`, ...linkTo('case', caseId) };
}

function describeParentPerson(context: OrgContext, personId: string | null): Subject {
  return personId
    ? { parentName: getRecord(context, people, personId).name, ...linkTo('person', personId) }
    : {};
}

function describeFile(
  { animalId, personId, caseId, folderId }: typeof files.$inferSelect,
  context: OrgContext,
): Subject {
  if (animalId) return { animalId };
  if (caseId) return describeParentCase(context, caseId);
  return folderId ? linkTo('folder', folderId) : describeParentPerson(context, personId);
}

function describeReminder({ eventId, vetVisitId }: Reminder, context: OrgContext): Subject {
  if (eventId) return { label: getRecord(context, events, eventId).title, ...linkTo('event', eventId) };
  if (!vetVisitId) return {};
  const { animalId, reason } = getRecord(context, vetVisits, vetVisitId);
  return { animalId, label: reason, ...linkTo('vet_visit', vetVisitId) };
}

/** For the records of accounting, cases, files, the calendar and the listing sites. */
export const OFFICE_RESOLVERS = [
  defineResolver(invoices, ({ id, personId }, context) => ({
    ...describeParentPerson(context, personId),
    ...linkTo('invoice', id),
  })),
  defineResolver(payments, ({ invoiceId, kind, amountCents }, context) => ({
    recordType: kind,
    label: formatMoney(context.organisation, amountCents),
    parentName: `invoice ${getRecord(context, invoices, invoiceId).number}`,
    ...linkTo('invoice', invoiceId),
  })),
  defineResolver(donations, ({ id, personId }, context) => ({
    ...describeParentPerson(context, personId),
    ...linkTo('donation', id),
  })),
  defineResolver(expenses, ({ animalId, description, vendor, category }) => ({
    animalId,
    label: description || vendor || category.replaceAll('_', ' '),
    ...linkTo('expenses'),
  })),
  defineResolver(stockMovements, ({ itemId, animalId }, context) => ({
    animalId,
    label: getRecord(context, inventoryItems, itemId).name,
    ...linkTo('inventory_item', itemId),
  })),
  defineResolver(caseNotes, ({ caseId }, context) => describeParentCase(context, caseId)),
  defineResolver(caseOffenders, ({ caseId, personId }, context) => ({
    label: getRecord(context, people, personId).name,
    ...describeParentCase(context, caseId),
  })),
  defineResolver(caseAnimals, ({ caseId, animalId }, context) => ({
    animalId,
    label: getDisplayName(getRecord(context, animals, animalId)),
    ...describeParentCase(context, caseId),
  })),
  defineResolver(files, describeFile),
  defineResolver(reminders, describeReminder),
  ...[feedAccounts, feedBreedMappings, feedRuns].map((table) =>
    defineResolver(table, ({ target }, context) => ({
      parentName: context.listingFeeds[target].name,
      ...linkTo('listing_feeds'),
    })),
  ),
];
