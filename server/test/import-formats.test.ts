import { format } from 'date-fns';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { parseDate } from '../src/modules/imports/mapping/parse-date.ts';
import { convertUpload } from '../src/modules/imports/sheets/convert-upload.ts';
import { readSheet } from '../src/modules/imports/sheets/read-sheet.ts';
import {
  createStayCsv,
  createXlsx,
  findAnimal,
  importFile,
  STAY_HEADER,
  uploadImport,
} from './support/imports.ts';
import { createTestClient, type TestClient } from './support/test-client.ts';

const HEADERS = STAY_HEADER.split(',');

const ENCODERS = {
  utf8: (text: string) => Buffer.from(text),
  utf8WithBom: (text: string) => Buffer.from(`\uFEFF${text}`),
  utf16: (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  windows1252: (text: string) => Buffer.from(text.replaceAll('’', '\x92').replaceAll('€', '\x80'), 'latin1'),
};

/** Returns the cells of the header and of each row. */
async function readCells({ server: { fileStore } }: TestClient, upload: Buffer): Promise<string[][]> {
  await fileStore.write('upload', (await convertUpload(upload)).content);
  const sheet = await readSheet(fileStore.getPath('upload'));
  const rows = [sheet.headers];
  await sheet.forEachRow((row) => rows.push(row.cells));
  return rows;
}

describe('readSheet', () => {
  it('returns the same cells for any separator, encoding, line end, padding, title and empty marker', async () => {
    const client = await createTestClient();
    const cellArbitrary = fc.constantFrom(
      '',
      '007',
      'Zoë',
      'O’Malley €5',
      'black, white',
      'a;b',
      '"Bo" Jr',
      'two\nlines',
    );
    const rowArbitrary = fc
      .array(cellArbitrary, { minLength: 6, maxLength: 6 })
      .map((cells) => ['X1', ...cells]);
    const styleArbitrary = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      encode: fc.constantFrom(...Object.values(ENCODERS)),
      padding: fc.constantFrom('', ' ', '\u00A0'),
      emptyMarker: fc.constantFrom('', 'NA', 'n/a', 'NULL'),
      titleRows: fc.constantFrom([], [['Intakes, by date; 2025'], ['']]),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), styleArbitrary, async (rows, style) => {
        const styledRows = [HEADERS, ...rows].flatMap((cells) => [
          cells.map((cell) => style.padding + (cell || style.emptyMarker) + style.padding),
          ['', ''],
        ]);
        const text = Papa.unparse([...style.titleRows, ...styledRows], {
          delimiter: style.delimiter,
          newline: style.newline,
        });

        expect(await readCells(client, style.encode(text))).toEqual([HEADERS, ...rows]);
      }),
      { seed: 7 },
    );
  });

  it('reads quoted cells, line ends and accents that span chunk boundaries', async () => {
    const client = await createTestClient();
    const rows = [
      ['Animal ID', 'Name'],
      ...Array.from({ length: 20_000 }, (_, index) => [`X${index}`, `Zoë, "no. ${index}"\n€€`]),
    ];

    expect(await readCells(client, Buffer.from(Papa.unparse(rows)))).toEqual(rows);
  });
});

describe('parseDate', () => {
  it.each([
    ['yyyy-MM-dd', null],
    ["yyyy-MM-dd'T'HH:mm:ss.SSS'Z'", null],
    ['yyyy/M/d', null],
    ['yyyyMMdd', null],
    ['d-MMM-yy', null],
    ['EEEE, MMMM do, yyyy', null],
    ['d MMMM yyyy', null],
    ['M/d/yy', 'month_first'],
    ['MM/dd/yyyy hh:mm:ss a', 'month_first'],
    ['dd.MM.yyyy HH:mm', 'day_first'],
  ] as const)('reads any date written as %s', (pattern, order) => {
    const dateArbitrary = fc.date({ min: new Date(1990, 0), max: new Date(2060, 0), noInvalidDate: true });

    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(parseDate(format(date, pattern), order)).toBe(format(date, 'yyyy-MM-dd'));
      }),
      { seed: 7 },
    );
  });

  it.each(['31/02/2025', 'March 2025', '2025', 'soon', '1/2/3', '03/04/2025'])(
    'returns null for %s without an order',
    (text) => {
      expect(parseDate(text, null)).toBeNull();
    },
  );
});

describe('POST /imports', () => {
  it('counts every row as imported, duplicate or rejected, as the preview did', async () => {
    const client = await createTestClient();
    const dateArbitrary = fc.constantFrom('', '2025-01-05', '2025-01-20', '2025-02-14', 'soon');
    const rowArbitrary = fc.tuple(
      fc.constantFrom('', 'X1', 'X2'),
      fc.string(),
      fc.constantFrom('Dog', 'CAT', 'Dragon'),
      dateArbitrary,
      fc.constantFrom('Stray', 'owner surrender'),
      dateArbitrary,
      fc.constantFrom('', 'Adoption', 'Died', 'Foster'),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { minLength: 10 }), async (rows) => {
        const result = await importFile(client, Papa.unparse([HEADERS, ...rows]));

        const { importedRowCount, duplicateRowCount, rejectedRowCount } = result;
        expect(importedRowCount + duplicateRowCount + rejectedRowCount).toBe(rows.length);
        expect(result.preview).toMatchObject({ importedRowCount, duplicateRowCount, rejectedRowCount });
      }),
      { seed: 7, numRuns: 20 },
    );
  });

  it.each([
    {
      product: 'PetPoint',
      header:
        'Animal #,ARN,Animal Name,Species,Primary Breed,Secondary Breed,Gender,Altered,Intake Date,Intake Type,Outcome Date,Outcome Type',
      row: 'A01,77,Rex,Dog,Beagle,Mix,M,Yes,1/15/2025 2:30 PM,Owner/Guardian Surrender,1/20/2025 9:00 AM,Return to Owner/Guardian',
      expected: {
        externalId: 'A01',
        breed: 'Beagle / Mix',
        sex: 'male',
        sterilised: 'yes',
        intakeType: 'surrender',
        status: 'returned',
      },
    },
    {
      product: 'Shelterluv',
      header:
        'Animal ID,Name,Species,Intake Date,Intake Type,Age (Months),Kennel Card / Web Site Memo,Private**,Outcome Date,Outcome Type',
      row: 'S-1,Rex,Cat,01/15/2025,Transfer In,12,Friendly,Bites,01/20/2025,Unassisted Death in Custody',
      expected: {
        estimatedBirthDate: '2024-01-16',
        description: 'Friendly',
        staffNotes: 'Private**: Bites',
        status: 'deceased',
      },
    },
    {
      product: 'Petstablished',
      header:
        'Petstablished ID,Pet Name,Pet Type,Type of Intake,Date Pet Entered Your Care,Size,Spayed/Neutered?,Current Status,Adoption/Foster Date',
      row: '9,Rex,Rabbit,Stray,2025-01-15,X-Large,No,Fostered,2025-01-20',
      expected: { species: 'rabbit', size: 'extra_large', sterilised: 'no', status: 'in_care' },
    },
    {
      product: 'ShelterBuddy',
      header: 'Animal ID,Name,Type,Incoming Date,DOB,Source (Current),Status (Current)',
      row: '9,Rex,Kitten,15/01/2025,03/11/2024,Stray,Available For Adoption',
      expected: { species: 'cat', estimatedBirthDate: '2024-11-03', status: 'in_care' },
    },
    {
      product: 'Animal Shelter Manager',
      header:
        'ANIMALID,ANIMALCODE,ANIMALNAME,ANIMALTYPE,ANIMALSPECIES,ANIMALENTRYDATE,ANIMALENTRYCATEGORY,ANIMALNONSHELTER,ANIMALTRANSFER,MOVEMENTTYPE,MOVEMENTDATE,ANIMALDECEASEDDATE,ANIMALEUTHANIZED',
      row: '4,D2025001,Rex,D (Dog),Dog,01/15/2025,Stray,0,1,2,01/16/2025,01/20/2025,1',
      expected: { externalId: 'D2025001', species: 'dog', intakeType: 'transfer_in', status: 'deceased' },
    },
    {
      product: 'county open data',
      header: 'Name,Type,Sex,Size,Impound Number,Animal ID,Intake Date,Outcome Date,Intake Type,Outcome Type',
      row: '*REX,DOG,Spayed,MED,K25-1,A1,01/15/2025,01/20/2025,QUARANTINE,ESCAPED/STOLEN',
      expected: {
        name: '*REX',
        sex: 'female',
        sterilised: 'yes',
        size: 'medium',
        intakeType: 'other',
        status: 'missing',
      },
    },
  ])('maps the columns of $product', async ({ header, row, expected }) => {
    const client = await createTestClient();

    await importFile(client, `${header}\n${row}`);

    expect(await findAnimal(client, 'Rex')).toMatchObject({ intakeDate: '2025-01-15', ...expected });
  });

  it('reads the dates and long numbers of an xlsx file', async () => {
    const client = await createTestClient();
    const content = await createXlsx([
      ['Intake report'],
      ['Name', 'Species', 'Intake Type', 'Intake Date', 'Microchip'],
      ['Rex', 'Dog', 'Stray', { dateSerial: 45_672.6 }, 985_112_004_567_893],
    ]);

    await importFile(client, content);

    expect(await findAnimal(client, 'Rex')).toMatchObject({
      intakeDate: '2025-01-15',
      microchip: '985112004567893',
    });
  });

  it.each([
    { expectedText: 'is empty', createContent: () => '\n \n' },
    { expectedText: 'no rows', createContent: () => STAY_HEADER },
    {
      expectedText: 'Line 2 has a quotation mark',
      createContent: () => createStayCsv('X1,"Rex,Dog', 'X2,Tom,Cat'),
    },
    {
      expectedText: 'Line 2 is longer than 1 MB',
      createContent: () => createStayCsv(`X1,"Rex${'\nX2,Tom,Cat'.repeat(100_000)}`),
    },
    { expectedText: 'could not read this workbook', createContent: () => 'PK\x03\x04 truncated' },
    {
      expectedText: 'old or password-protected',
      createContent: () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    },
    { expectedText: '200,000 rows', createContent: () => `Name\n${'Rex\n'.repeat(200_001)}` },
    { expectedText: '500 columns', createContent: () => 'Name,'.repeat(501) },
    { expectedText: '20 MB', createContent: () => Buffer.alloc(20 * 1024 * 1024 + 1) },
    { expectedText: '100 MB', createContent: () => createXlsx([HEADERS], 101) },
  ])('refuses a file with a message that contains $expectedText', async ({ expectedText, createContent }) => {
    const client = await createTestClient();

    const response = await uploadImport(client, await createContent());

    expect(response.clientError).toBe(true);
    expect(response.body.message).toContain(expectedText);
  });
});
