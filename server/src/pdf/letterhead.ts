import type { OrgContext } from '../context.ts';
import { getThumbnailKey } from '../modules/files/file-content.ts';
import type { Organisation } from '../modules/organisations/organisations.tables.ts';
import { drawRule, getContentBounds, PDF_COLORS, type PdfDocument } from './page.ts';
import { drawText } from './text.ts';

const LOGO_SIZE = 44;
const CONTACT_WIDTH = 190;
const COLUMN_GAP = 12;
const SMALL_PRINT = { size: 8, color: PDF_COLORS.muted };

/** Returns the JPEG thumbnail of the stored image `key`, for `document.image`. Null when it cannot be read. */
export async function readPdfImage(
  context: OrgContext,
  key: string | null | undefined,
): Promise<Buffer | null> {
  if (!key) return null;
  try {
    return await context.fileStore.read(getThumbnailKey(key));
  } catch (error) {
    context.logger.warn({ err: error, key }, 'Rendering the PDF without an unreadable image');
    return null;
  }
}

export function writeLetterhead(
  document: PdfDocument,
  organisation: Organisation,
  logo: Buffer | null,
): void {
  const { x, width } = getContentBounds(document);
  const { y } = document;
  if (logo) document.image(logo, x, y, { fit: [LOGO_SIZE, LOGO_SIZE], align: 'center', valign: 'center' });

  const nameIndent = logo ? LOGO_SIZE + COLUMN_GAP : 0;
  const nameTop = 10;
  const nameHeight = drawText(document, organisation.name, {
    x: x + nameIndent,
    y: y + nameTop,
    width: width - nameIndent - CONTACT_WIDTH - COLUMN_GAP,
    size: 15,
    isBold: true,
    color: PDF_COLORS.brand,
  });
  const contactLines = [
    organisation.address,
    [organisation.phone, organisation.email].filter(Boolean).join(' · '),
  ];
  const contactHeight = drawText(document, contactLines.filter(Boolean).join('\n'), {
    ...SMALL_PRINT,
    x: x + width - CONTACT_WIDTH,
    y: y + 4,
    width: CONTACT_WIDTH,
    align: 'right',
    maxLineCount: 8,
  });

  const ruleY = y + Math.max(LOGO_SIZE, nameTop + nameHeight, contactHeight) + 8;
  drawRule(document, ruleY, PDF_COLORS.brand, 1.5);
  document.y = ruleY + 16;
}

export function writePageFooters(document: PdfDocument, caption: string): void {
  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    const box = {
      ...getContentBounds(document),
      ...SMALL_PRINT,
      y: document.page.maxY() + 18,
      maxLineCount: 1,
    };
    drawText(document, caption, { ...box, width: box.width - 80 });
    drawText(document, `Page ${pageIndex + 1} of ${pageCount}`, { ...box, align: 'right' });
  }
}
