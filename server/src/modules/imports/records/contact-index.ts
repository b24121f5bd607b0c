import type { ScratchDatabase } from '../scratch-database.ts';

/** Maps a name and one contact detail to a person, for the stored people and those that the run has added. */
export function createContactIndex(scratch: ScratchDatabase) {
  scratch.exec(`create table contacts (
    name_key text, contact_key text, person_id text, primary key (name_key, contact_key)) without rowid`);
  const insertContact = scratch.prepare<[string, string, string]>('replace into contacts values (?, ?, ?)');
  const selectByContact = scratch
    .prepare<[string, string], string>(
      'select person_id from contacts where name_key = ? and contact_key = ?',
    )
    .pluck();
  const selectByName = scratch
    .prepare<[string], string>('select distinct person_id from contacts where name_key = ? limit 2')
    .pluck();

  return {
    addPerson(nameKey: string, contactKeys: string[], personId: string): void {
      for (const contactKey of contactKeys) insertContact.run(nameKey, contactKey, personId);
    },
    hasName: (nameKey: string) => selectByName.get(nameKey) !== undefined,
    findByContact: (nameKey: string, contactKey: string) => selectByContact.get(nameKey, contactKey),
    /** Returns undefined unless exactly one person has the name. */
    findByName(nameKey: string): string | undefined {
      const [personId, otherPersonId] = selectByName.all(nameKey);
      return otherPersonId ? undefined : personId;
    },
  };
}
