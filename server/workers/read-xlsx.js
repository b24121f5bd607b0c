// Plain JavaScript, because a worker thread does not inherit the TypeScript loader of the dev server or the tests.
import { Readable } from 'node:stream';
import { parentPort, workerData } from 'node:worker_threads';
import { Buffer } from 'node:buffer';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

const { maxUnpackedBytes, maxRowCount } = workerData;
const content = Buffer.from(workerData.content);

/** Inflates the archive without keeping it, because the sizes in its headers can be wrong. */
async function findExceededLimit() {
  let byteCount = 0;
  for await (const entry of Readable.from(content).pipe(Parse({ forceStream: true }))) {
    // A lower bound: only rows that end in a cell with a value are counted.
    let sheetRowCount = 0;
    if (entry.vars.uncompressedSize > maxUnpackedBytes) return 'unpackedSize';
    for await (const chunk of entry) {
      byteCount += chunk.length;
      sheetRowCount += chunk.toString('latin1').split('</c></row>').length - 1;
      if (byteCount > maxUnpackedBytes) return 'unpackedSize';
      if (sheetRowCount > maxRowCount) return 'rowCount';
    }
  }
  return undefined;
}

function formatCell(cell) {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : cell;
}

async function convertLargestSheet() {
  const sheets = (await readXlsxFile(content)).filter(({ data }) => data.length > 0);
  const [largestSheet] = sheets.toSorted((first, second) => second.data.length - first.data.length);
  const rows = largestSheet?.data.map((row) => row.map(formatCell)) ?? [];
  const text = Papa.unparse(rows, { newline: '\n' });
  // Cells can share one stored string, so the text can be larger than the unpacked workbook.
  if (text.length > maxUnpackedBytes) return { exceededLimit: 'unpackedSize' };
  return { content: Buffer.from(text), sheetName: sheets.length > 1 ? largestSheet.sheet : null };
}

const exceededLimit = await findExceededLimit();
parentPort.postMessage(exceededLimit ? { exceededLimit } : await convertLargestSheet());
