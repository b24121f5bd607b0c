import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../context.ts';
import type { EmailAttachment } from '../integrations/mailer.ts';
import { renderDonationReceiptPdf, renderDonorStatementPdf } from '../modules/donations/donation-pdf.ts';
import { files } from '../modules/files/files.tables.ts';
import { renderInvoicePdf } from '../modules/invoices/invoice-pdf.ts';
import { renderMedicalHistoryPdf } from '../modules/medical/medical-history-pdf.ts';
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

function renderDocument(context: OrgContext, descriptor: Exclude<AttachmentDescriptor, { type: 'file' }>) {
  switch (descriptor.type) {
    case 'medical_history':
      return renderMedicalHistoryPdf(context, descriptor.animalId);
    case 'invoice':
      return renderInvoicePdf(context, descriptor.invoiceId);
    case 'donation_receipt':
      return renderDonationReceiptPdf(context, descriptor.donationId);
    case 'donor_statement':
      return renderDonorStatementPdf(context, descriptor.personId, descriptor.year);
  }
}

export async function renderAttachment(
  context: OrgContext,
  descriptor: AttachmentDescriptor,
): Promise<EmailAttachment> {
  if (descriptor.type === 'file') return readStoredFile(context, descriptor.key);
  const { fileName, content } = await renderDocument(context, descriptor);
  return { fileName, content, contentType: 'application/pdf' };
}
