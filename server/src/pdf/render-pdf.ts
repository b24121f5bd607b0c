import { setImmediate } from 'node:timers/promises';
import type { OrgContext } from '../context.ts';
import { writeBlock, type PdfBlock } from './blocks.ts';
import { readPdfImage, writeLetterhead, writePageFooters } from './letterhead.ts';
import { createPdf, finishPdf, getContentBounds, PDF_COLORS } from './page.ts';
import { drawText } from './text.ts';

export interface PdfContent {
  title: string;
  subtitle?: string;
  blocks: PdfBlock[];
}

/** Renders `content` under the organisation's letterhead, with page numbers. */
export async function renderPdf(context: OrgContext, content: PdfContent): Promise<Buffer> {
  const { organisation } = context;
  const logo = await readPdfImage(context, organisation.logoKey);
  const document = createPdf(context, content.title);
  const bounds = getContentBounds(document);

  writeLetterhead(document, organisation, logo);
  document.y += drawText(document, content.title, { ...bounds, y: document.y, size: 20, isBold: true });
  if (content.subtitle) {
    document.y += drawText(document, content.subtitle, { ...bounds, y: document.y, color: PDF_COLORS.muted });
  }
  document.y += 12;
  for (const block of content.blocks) {
    writeBlock(document, block);
    // Tables are unbounded, so this yields to the event loop after each one.
    if (block.type === 'table') await setImmediate();
  }
  writePageFooters(document, `${content.title} · ${organisation.name}`);
  return finishPdf(document);
}

export function createPdfDownload(title: string, content: Buffer) {
  return { fileName: `${title}.pdf`, contentType: 'application/pdf', content };
}

export async function renderPdfDownload(context: OrgContext, content: PdfContent) {
  return createPdfDownload(content.title, await renderPdf(context, content));
}
