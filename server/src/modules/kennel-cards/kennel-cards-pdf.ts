import { setImmediate } from 'node:timers/promises';
import QRCode from 'qrcode';
import type { OrgContext } from '../../context.ts';
import { readPdfImage } from '../../pdf/letterhead.ts';
import { createPdf, finishPdf, PDF_COLORS, type PdfDocument } from '../../pdf/page.ts';
import { drawText, getLineHeight } from '../../pdf/text.ts';
import type { Animal } from '../animals/animals.tables.ts';
import { getKennelCardContent, type KennelCardContent } from './kennel-card-content.ts';

// Dimensions are in points from the card's top left corner. Two cards fit on both A4 and Letter.
const CARDS_PER_PAGE = 2;
const CARD_WIDTH = 540;
const CARD_HEIGHT = 356;
const RADIUS = 14;
const PADDING = 18;
const BAND_HEIGHT = 40;
const BODY_TOP = BAND_HEIGHT + 14;
const PHOTO_SIZE = 170;
const DETAILS_LEFT = PADDING + PHOTO_SIZE + PADDING;
const DETAILS_WIDTH = CARD_WIDTH - DETAILS_LEFT - PADDING;
const FACT_COLUMN_COUNT = 3;
const FOOTER_TOP = BODY_TOP + PHOTO_SIZE + 14;
const QR_SIZE = 92;
const QR_LEFT = CARD_WIDTH - PADDING - QR_SIZE;
const NOTES_WIDTH = QR_LEFT - 2 * PADDING;
const LONG_WARNINGS_LENGTH = 90;
const LABEL_STYLE = { size: 8, color: PDF_COLORS.muted, maxLineCount: 1 };

function drawFrame(document: PdfDocument, organisationName: string, card: KennelCardContent): void {
  document.save().roundedRect(0, 0, CARD_WIDTH, CARD_HEIGHT, RADIUS).clip();
  document.rect(0, 0, CARD_WIDTH, BAND_HEIGHT).fill(PDF_COLORS.brand).restore();
  document.roundedRect(0, 0, CARD_WIDTH, CARD_HEIGHT, RADIUS).lineWidth(1).stroke(PDF_COLORS.brand);

  const box = {
    y: 10,
    width: CARD_WIDTH / 2 - PADDING,
    size: 13,
    color: 'white',
    isBold: true,
    maxLineCount: 1,
  };
  drawText(document, organisationName, { ...box, x: PADDING });
  const location = [card.availability, card.kennelCode].filter(Boolean).join(' · ');
  drawText(document, location, { ...box, x: CARD_WIDTH / 2, align: 'right' });
}

function drawPhoto(document: PdfDocument, photo: Buffer | null): void {
  document.save().roundedRect(PADDING, BODY_TOP, PHOTO_SIZE, PHOTO_SIZE, RADIUS).clip();
  if (photo) {
    document.image(photo, PADDING, BODY_TOP, {
      cover: [PHOTO_SIZE, PHOTO_SIZE],
      align: 'center',
      valign: 'center',
    });
  } else {
    document.rect(PADDING, BODY_TOP, PHOTO_SIZE, PHOTO_SIZE).fill(PDF_COLORS.tint);
    drawText(document, 'No photo yet', {
      x: PADDING,
      y: BODY_TOP + PHOTO_SIZE / 2 - 7,
      width: PHOTO_SIZE,
      align: 'center',
      color: PDF_COLORS.muted,
    });
  }
  document.restore();
}

function drawDetails(document: PdfDocument, card: KennelCardContent): void {
  const box = { x: DETAILS_LEFT, width: DETAILS_WIDTH, maxLineCount: 1 };
  drawText(document, card.name, { ...box, y: BODY_TOP - 8, size: 30, isBold: true });
  drawText(document, card.subtitle, { ...box, y: BODY_TOP + 35, size: 12, color: PDF_COLORS.muted });

  const columnWidth = DETAILS_WIDTH / FACT_COLUMN_COUNT;
  card.facts.forEach(({ label, value }, index) => {
    const x = DETAILS_LEFT + (index % FACT_COLUMN_COUNT) * columnWidth;
    const y = BODY_TOP + 68 + Math.floor(index / FACT_COLUMN_COUNT) * 36;
    drawText(document, label, { ...LABEL_STYLE, x, y, width: columnWidth });
    drawText(document, value, { x, y: y + 11, width: columnWidth - 2, isBold: true, maxLineCount: 1 });
  });
}

/** Returns the y coordinate below the warnings. Many warnings get smaller type, so that none is cut off. */
function drawWarnings(document: PdfDocument, warnings: string): number {
  if (!warnings) return FOOTER_TOP;
  const size = warnings.length > LONG_WARNINGS_LENGTH ? 8 : 14;
  const height = drawText(document, warnings, {
    x: PADDING + 12,
    y: FOOTER_TOP,
    width: NOTES_WIDTH - 12,
    size,
    isBold: true,
    color: PDF_COLORS.danger,
  });
  document.roundedRect(PADDING, FOOTER_TOP, 4, height, 2).fill(PDF_COLORS.danger);
  return FOOTER_TOP + height + 8;
}

function drawNotes(document: PdfDocument, card: KennelCardContent): void {
  let y = drawWarnings(document, card.warnings);
  const paragraphs = [
    { text: card.diet && `Diet: ${card.diet}`, isBold: true },
    { text: card.description, isBold: false },
  ];
  for (const { text, isBold } of paragraphs) {
    const maxLineCount = Math.floor((CARD_HEIGHT - PADDING / 2 - y) / getLineHeight({}));
    if (text && maxLineCount > 0) {
      y += drawText(document, text, { x: PADDING, y, width: NOTES_WIDTH, isBold, maxLineCount }) + 4;
    }
  }
}

function drawQrCode(document: PdfDocument, url: string): void {
  const { modules } = QRCode.create(url);
  document
    .save()
    .translate(QR_LEFT, FOOTER_TOP)
    .scale(QR_SIZE / modules.size);
  modules.data.forEach((isDark, index) => {
    if (isDark) document.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
  });
  document.fill('black').restore();
  drawText(document, 'Scan to open', {
    ...LABEL_STYLE,
    x: QR_LEFT,
    y: FOOTER_TOP + QR_SIZE + 7,
    width: QR_SIZE,
    align: 'center',
  });
}

export async function renderKennelCardsPdf(
  context: OrgContext,
  title: string,
  cardAnimals: Animal[],
): Promise<Buffer> {
  // Unbuffered pages are compressed as they are finished, which spreads that work over the batch too.
  const document = createPdf(context, title, {
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    bufferPages: false,
    autoFirstPage: false,
  });

  for (const [index, animal] of cardAnimals.entries()) {
    // Yields between cards, so that other requests are served during a batch.
    await setImmediate();
    const photo = await readPdfImage(context, animal.photoKeys[0]);
    const card = getKennelCardContent(context, animal);
    const slotIndex = index % CARDS_PER_PAGE;
    if (slotIndex === 0) document.addPage();

    const slotHeight = document.page.height / CARDS_PER_PAGE;
    const top = slotIndex * slotHeight + (slotHeight - CARD_HEIGHT) / 2;
    document.save().translate((document.page.width - CARD_WIDTH) / 2, top);
    drawFrame(document, context.organisation.name, card);
    drawPhoto(document, photo);
    drawDetails(document, card);
    drawNotes(document, card);
    drawQrCode(document, card.url);
    document.restore();
  }
  return finishPdf(document);
}
