import type { OrgContext } from '../context.ts';
import type { EmailAttachment } from '../integrations/mailer.ts';
import { renderDonationReceiptPdf, renderDonorStatementPdf } from '../modules/donations/donation-pdf.ts';
import { findFile } from '../modules/files/files.service.ts';
import { renderInvoicePdf } from '../modules/invoices/invoice-pdf.ts';
import { renderMedicalHistoryPdf } from '../modules/medical/medical-history-pdf.ts';
import type { AttachmentDescriptor } from '../modules/messages/messages.tables.ts';

async function readStoredFile(context: OrgContext, key: string): Promise<EmailAttachment> {
  const file = findFile(context, key);
  if (!file) throw new Error(`No stored file has key ${key}`);
  return { fileName: file.name, contentType: file.contentType, content: await context.fileStore.read(key) };
}

export async function renderAttachment(
  context: OrgContext,
  descriptor: AttachmentDescriptor,
): Promise<EmailAttachment> {
  switch (descriptor.type) {
    case 'file':
      return readStoredFile(context, descriptor.key);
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
