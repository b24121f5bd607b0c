import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../../context.ts';
import { definePreparedQuery } from '../../../db/connection.ts';
import { generateId } from '../../../db/insert-row.ts';
import { insertRecord, updateRecord } from '../../../db/records.ts';
import { normaliseText } from '../../../lib/text.ts';
import { addPersonRole, getDerivedPersonColumns, indexPerson } from '../../people/people.service.ts';
import { people, type Person } from '../../people/people.tables.ts';
import { parsePersonRow, type ParsedPerson } from '../rows/parse-person.ts';
import { createContactIndex } from './contact-index.ts';
import type { ImportRun } from './import-run.ts';
import { importSortedRows } from './row-groups.ts';

/** The contact key of a person who has no contact details. */
const NO_CONTACT_KEY = '';

const getPeopleByNameQuery = definePreparedQuery((db) =>
  db
    .select({
      id: people.id,
      email: people.email,
      normalisedPhone: people.normalisedPhone,
      address: people.address,
    })
    .from(people)
    .where(and(eq(people.orgId, sql.placeholder('orgId')), eq(people.sortKey, sql.placeholder('sortKey'))))
    .prepare(),
);

function listContactKeys({
  email,
  normalisedPhone,
  address,
}: Pick<Person, 'email' | 'normalisedPhone' | 'address'>): string[] {
  const keys = [email ?? '', normalisedPhone ?? '', normaliseText(address)].filter(Boolean);
  return keys.length > 0 ? keys : [NO_CONTACT_KEY];
}

function insertPerson(
  context: OrgContext,
  values: ParsedPerson & Pick<Person, 'sortKey' | 'normalisedPhone'>,
): string {
  const person = insertRecord(context, people, values);
  indexPerson(context, person);
  return person.id;
}

function addPersonTags(context: OrgContext, id: string, { roles, isDoNotAdopt }: ParsedPerson): void {
  for (const role of roles) addPersonRole(context, id, role);
  if (isDoNotAdopt) updateRecord(context, people, id, { isDoNotAdopt });
}

/**
 * Returns a function that finds or creates a person. A match has the same name and the same email or phone number.
 * A row with neither matches by address or, without that too, the only person of that name.
 */
export function createPersonResolver({ context, tally, scratch, isDryRun }: ImportRun) {
  const contactIndex = createContactIndex(scratch);

  function indexStoredPeople(sortKey: string): void {
    for (const person of getPeopleByNameQuery(context.db).all({ orgId: context.orgId, sortKey }))
      contactIndex.addPerson(sortKey, listContactKeys(person), person.id);
  }

  function findPersonId(person: Pick<Person, 'sortKey' | 'email' | 'normalisedPhone' | 'address'>) {
    const { sortKey, email, normalisedPhone } = person;
    if (!contactIndex.hasName(sortKey)) indexStoredPeople(sortKey);
    const keys = listContactKeys(email || normalisedPhone ? { ...person, address: '' } : person);
    const personId = keys.map((key) => contactIndex.findByContact(sortKey, key)).find(Boolean);
    return personId ?? (keys[0] === NO_CONTACT_KEY ? contactIndex.findByName(sortKey) : undefined);
  }

  return function resolvePerson(person: ParsedPerson): { id: string; isNew: boolean } {
    const values = { ...person, ...getDerivedPersonColumns(context, person) };
    const matchedId = findPersonId(values);
    if (matchedId) {
      if (!isDryRun) addPersonTags(context, matchedId, person);
      return { id: matchedId, isNew: false };
    }

    const id = isDryRun ? generateId() : insertPerson(context, values);
    contactIndex.addPerson(values.sortKey, listContactKeys(values), id);
    tally.recordCounts.newPersonCount++;
    return { id, isNew: true };
  };
}

export type PersonResolver = ReturnType<typeof createPersonResolver>;

export function importPeople(run: ImportRun): Promise<void> {
  const resolvePerson = createPersonResolver(run);
  return importSortedRows(run, {
    parseRow: parsePersonRow,
    getKeys: () => ({ groupKey: '', sortKey: '' }),
    importRow: (row) =>
      resolvePerson(row.value).isNew ? run.tally.countImported(row) : run.tally.countDuplicate(),
  });
}
