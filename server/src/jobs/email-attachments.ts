import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../context.ts';
import type { EmailAttachment } from '../integrations/mailer.ts';
import { files } from '../modules/files/files.tables.ts';
import type { AttachmentDescriptor } from '../modules/messages/messages.tables.ts';

async function readStoredFile(context: OrgContext, key: string): Promise<EmailAttachment> {
  const file = context.db
    .select()
    .from(files)
    .where(and(eq(files.key, key), eq(files.orgId, context.orgId)))
    .get();
  if (!file) throw new Error(`No stored file has key ${key}`);
  return { fileName: file.name, contentType: file.contentType, content: await context.fileStore.read(key) };
}

export function renderAttachment(
  context: OrgContext,
  descriptor: AttachmentDescriptor,
): Promise<EmailAttachment> {
  if (descriptor.type === 'file') return readStoredFile(context, descriptor.key);
  throw new Error(`Unsupported attachment type ${descriptor.type}`);
}
