import { describe, expect, it } from 'vitest';
import { ADOPTED_ROW, importFile, STAY_HEADER } from './support/imports.ts';
import { createPerson } from './support/people.ts';
import { createTestClient } from './support/test-client.ts';

describe('import of people', () => {
  it('merges the rows of one person and skips a person who is stored', async () => {
    const client = await createTestClient();
    await createPerson(client, { name: 'Sam Rivera', phone: '(707) 555-0142' });

    const result = await importFile(
      client,
      [
        'Name Last,Name First,Postal Code,City,Street Address,Email,Phone Number,Association',
        'Okafor,Ada,02134,Boston,1 Elm St,ADA@mail.example,,Adopter',
        'Okafor,Ada,02134,Boston,1 Elm St,ada@mail.example,,Volunteer',
        'Rivera,Sam,,,,,707-555-0142,',
      ].join('\n'),
    );

    expect(result).toMatchObject({
      mapping: { recordType: 'people' },
      importedRowCount: 1,
      duplicateRowCount: 2,
    });
    expect((await client.get('/people', { search: 'okafor' })).body.items).toMatchObject([
      {
        name: 'Ada Okafor',
        email: 'ada@mail.example',
        address: '1 Elm St, Boston, 02134',
        roles: ['adopter', 'volunteer'],
      },
    ]);
  });

  it('does not merge people with the same name and different contact details', async () => {
    const client = await createTestClient();

    const result = await importFile(client, 'Name,Email\nSam Lee,sam@mail.example\nSam Lee,lee@mail.example');

    expect(result.importedRowCount).toBe(2);
  });

  it('links the adopter of an animal row to the outcome', async () => {
    const client = await createTestClient();
    const person = await createPerson(client, { name: 'Sam Rivera', email: 'sam@mail.example' });

    await importFile(client, `${STAY_HEADER},Outcome Person Name\n${ADOPTED_ROW},Sam Rivera`);

    expect((await client.get('/outcomes', { personId: person.id })).body.items).toHaveLength(1);
  });
});
