import { execFileSync } from 'node:child_process';
import { getSuccessBody, type TestClient } from './test-client.ts';

/** Returns the text of the PDF `content`, with whitespace collapsed to single spaces. Needs `pdftotext` on PATH. */
export function extractPdfText(content: Buffer): string {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: content, encoding: 'utf8' })
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/\s+/g, ' ');
}

/** Downloads the PDF at `path` and returns its text. */
export async function getPdfText(client: TestClient, path: string, query: object = {}): Promise<string> {
  return extractPdfText(await getSuccessBody(client.get(path, query).responseType('blob')));
}
