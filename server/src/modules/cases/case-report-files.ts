import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { formatDateTime } from '../../lib/format.ts';
import type { PdfBlock } from '../../pdf/blocks.ts';
import { readPdfImage } from '../../pdf/letterhead.ts';
import { PDF_COLORS } from '../../pdf/page.ts';
import { drawText } from '../../pdf/text.ts';
import { files } from '../files/files.tables.ts';
import { users } from '../users/users.tables.ts';

/** Bounds the memory of one document. Further photos appear only in the table of files. */
const MAX_PHOTO_COUNT = 120;
const PHOTOS_PER_ROW = 3;
const PHOTO_HEIGHT = 125;
const PHOTO_GAP = 10;
const CAPTION_HEIGHT = 16;

function createPhotoRow(photos: { caption: string; image: Buffer | null }[]): PdfBlock {
  return {
    type: 'custom',
    height: PHOTO_HEIGHT + CAPTION_HEIGHT,
    draw(document, box) {
      const width = (box.width + PHOTO_GAP) / PHOTOS_PER_ROW - PHOTO_GAP;
      photos.forEach(({ caption, image }, index) => {
        const x = box.x + index * (width + PHOTO_GAP);
        document.rect(x, box.y, width, PHOTO_HEIGHT).fill(PDF_COLORS.tint);
        if (image)
          document.image(image, x, box.y, { fit: [width, PHOTO_HEIGHT], align: 'center', valign: 'center' });
        drawText(document, caption, { x, y: box.y + PHOTO_HEIGHT + 2, width, size: 8, maxLineCount: 1 });
      });
    },
  };
}

/** Returns a numbered table of the case's files followed by its photos, or no blocks when it has no files. */
export async function createFileBlocks(context: OrgContext, caseId: string): Promise<PdfBlock[]> {
  const entries = context.db
    .select({ file: files, uploaderName: users.name })
    .from(files)
    .leftJoin(users, eq(users.id, files.uploadedById))
    .where(and(eq(files.orgId, context.orgId), eq(files.caseId, caseId)))
    .orderBy(files.createdAt, files.id)
    .all()
    .map((row, index) => ({ ...row, caption: `${index + 1}. ${row.file.name}` }));
  if (entries.length === 0) return [];

  const photos = await Promise.all(
    entries
      .filter(({ file }) => file.isImage)
      .slice(0, MAX_PHOTO_COUNT)
      .map(async ({ file, caption }) => ({ caption, image: await readPdfImage(context, file.key) })),
  );
  const photoRows = Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) =>
    createPhotoRow(photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW)),
  );
  return [
    { type: 'heading', text: 'Photos and files' },
    {
      type: 'table',
      columns: [{ header: 'File', weight: 2 }, { header: 'Added', weight: 1.5 }, { header: 'By' }],
      rows: entries.map(({ file, caption, uploaderName }) => [
        caption,
        formatDateTime(context.organisation, file.createdAt),
        uploaderName ?? '',
      ]),
    },
    ...photoRows,
  ];
}
