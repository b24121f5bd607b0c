import { buffer } from 'node:stream/consumers';
import { vi } from 'vitest';
import { createZipStream } from '../../src/modules/exports/zip-stream.ts';
import { getSuccessBody, type TestClient } from './test-client.ts';

export const STAY_HEADER = 'Animal ID,Name,Species,Intake Date,Intake Type,Outcome Date,Outcome Type';
export const ADOPTED_ROW = 'X001,Biscuit,Dog,2025-01-05,Stray,2025-01-20,Adoption';
export const RETURNED_ROW = 'X001,Biscuit,Dog,2025-03-01,Adoption Return,,';

export function createStayCsv(...rows: string[]): string {
  return [STAY_HEADER, ...rows].join('\n');
}

export function uploadImport(client: TestClient, content: string | Buffer, fileName = 'animals.csv') {
  return client.post('/imports').attach('file', Buffer.from(content), fileName);
}

export function waitForImport(client: TestClient, id: string) {
  return vi.waitUntil(
    async () => {
      const record = await getSuccessBody(client.get(`/imports/${id}`));
      return record.status !== 'running' && record;
    },
    { timeout: 30_000, interval: 10 },
  );
}

/** Uploads and commits `content`, and returns the finished import. */
export async function importFile(client: TestClient, content: string | Buffer, mapping?: object) {
  const { id } = await getSuccessBody(uploadImport(client, content));
  await getSuccessBody(client.post(`/imports/${id}/commit`, { mapping }));
  return waitForImport(client, id);
}

export async function findAnimal(client: TestClient, search: string) {
  const { items } = await getSuccessBody(client.get('/animals', { search }));
  return getSuccessBody(client.get(`/animals/${items[0]?.id}`));
}

type XlsxCell = string | number | { dateSerial: number };

function formatXlsxCell(cell: XlsxCell, address: string): string {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" s="1"><v>${cell.dateSerial}</v></c>`;
}

/** Builds a workbook of one sheet with at most 26 columns. `paddingMegabytes` inflates its unpacked size. */
export function createXlsx(rows: XlsxCell[][], paddingMegabytes = 0): Promise<Buffer> {
  const relationshipType = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      formatXlsxCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  const chunksByName = {
    'xl/workbook.xml': [
      `<workbook xmlns:r="${relationshipType}"><sheets><sheet name="Animals" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    ],
    'xl/_rels/workbook.xml.rels': [
      `<Relationships><Relationship Id="rId1" Type="${relationshipType}/worksheet" Target="worksheets/sheet1.xml"/>`,
      `<Relationship Id="rId2" Type="${relationshipType}/styles" Target="styles.xml"/></Relationships>`,
    ],
    'xl/styles.xml': ['<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>'],
    'xl/worksheets/sheet1.xml': [
      `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`,
      ...Array<string>(paddingMegabytes).fill(' '.repeat(1024 * 1024)),
    ],
  };
  return buffer(
    createZipStream(
      Object.entries(chunksByName).map(([name, chunks]) => ({ name, readContent: () => chunks })),
    ),
  );
}
