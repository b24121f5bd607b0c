import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { FTP_LOGIN } from '../dev/fakes/loopback-ftp-server.ts';
import { adoptAPetSite } from '../src/integrations/listing-feeds/adopt-a-pet.ts';
import { petfinderSite } from '../src/integrations/listing-feeds/petfinder.ts';
import { createFtpTestClient, createListableAnimal, runFeed, saveFeedAccount } from './support/feeds.ts';
import { runJobsAt } from './support/jobs.ts';
import { startFtpServer, startUnresponsiveServer } from './support/loopback-servers.ts';
import { listNotificationsOfKind } from './support/messages.ts';
import { updateOrganisation } from './support/organisations.ts';
import { createColleague, getSuccessBody } from './support/test-client.ts';

const PETFINDER_PATH = 'import/TX123.csv';
const PROFILE = {
  breed: 'Beagle mix',
  description: 'Knows “sit”.\n<b>Loves</b> Zoë.',
  goodWithDogs: 'yes',
  goodWithCats: 'no',
  adoptionFeeCents: 15_000,
};

async function setUpFtp() {
  const ftpServer = await startFtpServer();
  return { ...ftpServer, client: await createFtpTestClient({ a: ftpServer.url, b: ftpServer.url }) };
}

describe('Petfinder', () => {
  it('receives 39 quoted columns in a file named after the shelter', async () => {
    const { client, readUpload } = await setUpFtp();
    const animal = await createListableAnimal(client, PROFILE);

    await runFeed(client, 'a');

    const [header, row] = readUpload(PETFINDER_PATH).split('\n');
    expect(header.split(',')).toHaveLength(39);
    expect(row.replace(/https:[^"]+\.jpg/, 'URL')).toBe(
      `"A1","${animal.shortId}","Maple","Beagle","","F","M","Young","Knows ""sit"".&#10;Loves Zoë.","Dog","A",` +
        '"","","0","1","","","","","1","URL","","","","","","2026-06-10","2025-03-01","","","","","150.00","1","","","","",""',
    );
  });
});

describe('Adopt-a-Pet', () => {
  it('receives pets.csv in the column order that import.cfg declares', async () => {
    const { client, readUpload } = await setUpFtp();
    await createListableAnimal(client, PROFILE);

    await runFeed(client, 'b');

    const [values] = Papa.parse<string[]>(readUpload('pets.csv')).data;
    const declarations = [...readUpload('import.cfg').matchAll(/^#(\d+):\w+=(\w+)$/gm)];
    expect(
      Object.fromEntries(declarations.map(([, position, field]) => [field, values[Number(position) - 1]])),
    ).toMatchObject({
      Id: 'A1',
      Animal: 'Dog',
      Breed: 'Beagle',
      Purebred: '0',
      Size: 'M',
      Status: 'Available',
      Description: 'Knows “sit”.<br>&lt;b&gt;Loves&lt;/b&gt; Zoë.',
      GoodWDogs: '1',
      GoodWCats: '0',
      GoodWKids: '',
      Birthdate: '03/01/2025',
      AdoptionFee: '150',
      PhotoURL: expect.stringMatching(/^https:.*\.jpg$/),
    });
  });

  it('receives a header row when the account expects one', async () => {
    const { client, readUpload } = await setUpFtp();
    await saveFeedAccount(client, 'b', { hasHeaderRow: true });

    await runFeed(client, 'b');

    expect(readUpload('pets.csv')).toMatch(/^Id,Animal,Breed,/);
  });
});

describe('both sites', () => {
  it("receive the last animal's removal", async () => {
    const { client, readUpload } = await setUpFtp();
    const animal = await createListableAnimal(client);
    for (const target of ['a', 'b'] as const)
      expect(await runFeed(client, target)).toMatchObject({ animalCount: 1 });

    await getSuccessBody(client.put(`/animals/${animal.id}/adoptability`, { isAdoptable: false }));
    for (const target of ['a', 'b'] as const)
      expect(await runFeed(client, target)).toMatchObject({ status: 'ok' });

    expect(readUpload(PETFINDER_PATH)).toMatch(/^ID,Internal,[^\n]+,tags\n$/);
    expect(readUpload('pets.csv')).toBe('');
  });

  it.each([
    ['unknown_sex', ['a', 'b'], { sex: 'unknown' }],
    ['no_size', ['a'], { size: null }],
    ['no_size', ['a', 'b'], { size: null, breed: '' }],
    ['no_size', ['a', 'b'], { size: null, breed: 'Terrier' }],
    ['no_age', ['a'], { estimatedBirthDate: null }],
    ['unmatched_breed', ['b'], { breed: 'Aussiedoodle' }],
    ['unsupported_species', ['a', 'b'], { species: 'other' }],
  ])('report the reason %s for targets %j', async (reason, targets, fields) => {
    const { client } = await setUpFtp();
    await createListableAnimal(client, fields);

    const { items } = await getSuccessBody(client.get('/feed-exclusions'));

    expect(items).toMatchObject([{ reasons: [{ reason, targets }] }]);
  });

  it("name an animal's missing details to staff, for the sites that the shelter uses", async () => {
    const { client } = await setUpFtp();
    await client.delete('/feed-account?target=a');
    const animal = await createListableAnimal(client, { sex: 'unknown', estimatedBirthDate: null });
    const staff = await createColleague(client, 'staff');

    const { items } = await getSuccessBody(staff.get(`/animals/${animal.id}/listing-gaps`));

    expect(items).toEqual([{ reason: 'unknown_sex', targets: ['b'] }]);
  });

  it('receive the breed that an admin mapped', async () => {
    const { client, readUpload } = await setUpFtp();
    await createListableAnimal(client, { breed: 'Sausage Dog' });

    const mapping = { target: 'a', species: 'dog', breed: 'sausage dog', siteBreed: 'Dachshund' };
    await getSuccessBody(client.put('/feed-breed-mapping', mapping));
    await runFeed(client, 'a');

    expect(readUpload(PETFINDER_PATH)).toContain('"Maple","Dachshund"');
    expect((await client.get('/feed-breeds', { target: 'b' })).body.items).toMatchObject([
      { siteBreed: null },
    ]);
  });

  it.each([
    ['dog', 'german shepherd', 'German Shepherd Dog', 'German Shepherd Dog'],
    ['dog', 'Lab/Boxer mix', 'Labrador Retriever', 'Labrador Retriever'],
    ['dog', 'Sheltie', 'Shetland Sheepdog / Sheltie', 'Sheltie, Shetland Sheepdog'],
    ['dog', 'Terrier mix', 'Terrier', 'Terrier (Unknown Type, Small)'],
    ['dog', '', 'Mixed Breed', 'Mixed Breed (Small)'],
    ['cat', 'Shorthair', 'Domestic Short Hair', 'Domestic Shorthair'],
    ['rabbit', 'Holland Lop', 'Holland Lop', 'Lop, Holland'],
    ['cat', 'Beagle', undefined, undefined],
  ] as const)(
    'match the %s breed "%s" to their own spelling',
    (species, breed, petfinderBreed, adoptAPetBreed) => {
      const traits = {
        species,
        breed,
        sex: 'male',
        size: 'small',
        estimatedBirthDate: null,
        mappedBreed: null,
      } as const;

      expect(petfinderSite.matchBreed(traits)?.primary).toBe(petfinderBreed);
      expect(adoptAPetSite.matchBreed(traits)?.primary).toBe(adoptAPetBreed);
    },
  );
});

describe('FTP accounts', () => {
  it('are encrypted in the database and never returned', async () => {
    const { client } = await setUpFtp();

    const response = await client.get('/feeds');

    expect(response.body.items).toMatchObject([{ accountStatus: 'saved' }, { accountStatus: 'saved' }]);
    for (const secret of Object.values(FTP_LOGIN)) {
      expect(response.text).not.toContain(secret);
      expect(client.server.db.$client.serialize().includes(secret)).toBe(false);
    }
  });

  it.each([{ shelterId: '' }, { shelterId: '../TX1' }, { password: 'two\r\nlines' }])(
    'refuse %j',
    async (fields) => {
      const { client } = await setUpFtp();

      const response = await client.put('/feed-account', {
        ...FTP_LOGIN,
        target: 'a',
        shelterId: 'TX1',
        ...fields,
      });

      expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(fields));
    },
  );

  it('are required by the real adapters', async () => {
    const { client } = await setUpFtp();

    await getSuccessBody(client.delete('/feed-account?target=a'));

    expect(await runFeed(client, 'a')).toMatchObject({
      status: 'failed',
      error: 'Add your Petfinder FTP login first.',
    });
  });

  it('are not tried again after a rejected login, until they are saved again', async () => {
    const { client, loginAttempts } = await setUpFtp();
    await saveFeedAccount(client, 'a', { password: 'incorrect' });

    await runFeed(client, 'a');
    expect(await runFeed(client, 'a')).toMatchObject({ status: 'failed' });
    expect(loginAttempts).toHaveLength(1);
    await saveFeedAccount(client, 'a', { password: `${FTP_LOGIN.password} ` });

    expect(await runFeed(client, 'a')).toMatchObject({ status: 'ok' });
  });
});

it('records a failed nightly run and notifies the admin when the FTP server times out', async () => {
  const url = `ftp://127.0.0.1:${(await startUnresponsiveServer()).port}`;
  const client = await createFtpTestClient({ a: url, b: url }, 50);
  await updateOrganisation(client, { feedAEnabled: true });

  await runJobsAt(client, '2026-06-11T06:00:00Z');

  expect((await client.get('/feed-runs')).body.items).toMatchObject([{ status: 'failed', animalCount: 0 }]);
  expect(await listNotificationsOfKind(client, 'feed_failed')).toHaveLength(1);
});
