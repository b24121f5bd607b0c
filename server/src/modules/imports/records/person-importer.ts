import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../../context.ts';
import { definePreparedQuery } from '../../../db/connection.ts';
import { insertRecord, updateRecord } from '../../../db/records.ts';
import { normaliseText } from '../../../lib/text.ts';
import { addPersonRole, getDerivedPersonColumns, indexPerson } from '../../people/people.service.ts';
import { people, type Person } from '../../people/people.tables.ts';
import type { ValidRow } from '../import-tally.ts';
import type { ParsedPerson } from '../rows/parse-person.ts';
import { processInSlices } from '../slices.ts';
import type { ImportRun } from './import-run.ts';

/** The contact key of a person who has no contact details. */
const NO_CONTACT_KEY = '';

/** `id` is null for a person whom a dry run would create. */
interface KnownPerson {
  id: string | null;
}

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
export function createPersonResolver({ context, tally, isDryRun }: ImportRun) {
  const candidatesBySortKey = new Map<string, Map<string, KnownPerson>>();

  function loadCandidates(sortKey: string): Map<string, KnownPerson> {
    const storedPeople = getPeopleByNameQuery(context.db).all({ orgId: context.orgId, sortKey });
    const candidates = new Map(
      storedPeople.flatMap((person) => listContactKeys(person).map((key) => [key, person])),
    );
    candidatesBySortKey.set(sortKey, candidates);
    return candidates;
  }

  function findMatch(
    candidates: Map<string, KnownPerson>,
    person: Pick<Person, 'email' | 'normalisedPhone' | 'address'>,
  ) {
    const keys = listContactKeys(
      person.email || person.normalisedPhone ? { ...person, address: '' } : person,
    );
    const match = keys.map((key) => candidates.get(key)).find(Boolean);
    if (match || keys[0] !== NO_CONTACT_KEY) return match;
    const [onlyCandidate, ...otherCandidates] = new Set(candidates.values());
    return otherCandidates.length === 0 ? onlyCandidate : undefined;
  }

  return function resolvePerson(person: ParsedPerson): KnownPerson & { isNew: boolean } {
    const values = { ...person, ...getDerivedPersonColumns(context, person) };
    const candidates = candidatesBySortKey.get(values.sortKey) ?? loadCandidates(values.sortKey);
    const match = findMatch(candidates, values);
    if (match) {
      if (match.id && !isDryRun) addPersonTags(context, match.id, person);
      return { id: match.id, isNew: false };
    }

    const newPerson = { id: isDryRun ? null : insertPerson(context, values) };
    for (const key of listContactKeys(values)) candidates.set(key, newPerson);
    tally.recordCounts.newPersonCount++;
    return { ...newPerson, isNew: true };
  };
}

export type PersonResolver = ReturnType<typeof createPersonResolver>;

export function importPeople(run: ImportRun, rows: ValidRow<ParsedPerson>[]): Promise<void> {
  const resolvePerson = createPersonResolver(run);
  return processInSlices(
    rows,
    (row) => (resolvePerson(row.value).isNew ? run.tally.countImported(row) : run.tally.countDuplicate()),
    run.runSlice,
  );
}
