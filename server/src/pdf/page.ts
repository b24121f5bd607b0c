import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { OrgContext } from '../context.ts';

export type PdfDocument = PDFKit.PDFDocument;

export const PDF_COLORS = {
  brand: '#0B7A63',
  text: '#14211C',
  muted: '#56675F',
  border: '#DFE8E3',
  tint: '#F2F7F4',
  danger: '#B42318',
};

const LETTER_SIZE_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

/** Creates a blank document on the organisation's paper size, for a layout of its own. Draw text with `drawText`. */
export function createPdf(
  context: OrgContext,
  title: string,
  options: PDFKit.PDFDocumentOptions = {},
): PdfDocument {
  return new PDFDocument({
    size: LETTER_SIZE_COUNTRIES.includes(context.organisation.countryCode) ? 'LETTER' : 'A4',
    margins: { top: 48, right: 54, bottom: 60, left: 54 },
    // An empty name skips loading the default font, which is never used.
    font: '',
    bufferPages: true,
    lang: 'en',
    info: {
      Title: title,
      Author: context.organisation.name,
      Creator: 'Tailstead',
      CreationDate: context.clock.now(),
    },
    ...options,
  });
}

export function finishPdf(document: PdfDocument): Promise<Buffer> {
  document.end();
  return buffer(document);
}

/** Returns the horizontal extent between the page margins. */
export function getContentBounds({ page }: PdfDocument): { x: number; width: number } {
  return { x: page.margins.left, width: page.width - page.margins.left - page.margins.right };
}

/** Starts a new page unless `height` fits below `document.y`, and returns whether it did. */
export function ensureSpace(document: PdfDocument, height: number): boolean {
  if (document.y + height <= document.page.maxY()) return false;
  document.addPage();
  return true;
}

export function drawRule(
  document: PdfDocument,
  y: number,
  color = PDF_COLORS.border,
  lineWidth = 0.75,
): void {
  const { x, width } = getContentBounds(document);
  document
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(lineWidth)
    .stroke(color);
}
