import type { OrgContext } from '../../src/context.ts';
import { writeFileContent, type FileContent } from '../../src/modules/files/file-content.ts';
import { renderPdf } from '../../src/pdf/render-pdf.ts';

export async function writeDemoDocument(
  context: OrgContext,
  title: string,
  text: string,
): Promise<FileContent> {
  const content = await renderPdf(context, { title, blocks: [{ type: 'paragraph', text }] });
  return writeFileContent(context, { name: `${title}.pdf`, content });
}
