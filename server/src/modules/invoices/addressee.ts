import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { enqueueEmail, isEmailConfigured, type EmailInput } from '../messages/outbox.service.ts';
import { people } from '../people/people.tables.ts';
import type { Addressee } from './invoices.schemas.ts';

export function getAddressee(context: OrgContext, personId: string): Addressee {
  const { id, name, email } = getRecord(context, people, personId);
  if (!isEmailConfigured(context)) return { id, name, email, emailAvailability: 'email_not_configured' };
  return { id, name, email, emailAvailability: email ? 'available' : 'no_email_address' };
}

/** Queues `email` with a salutation. Throws BusinessRuleError when it cannot be sent to this person. */
export function emailAddressee(context: OrgContext, personId: string, email: Omit<EmailInput, 'to'>): void {
  const { name, email: to, emailAvailability } = getAddressee(context, personId);
  if (emailAvailability === 'email_not_configured') {
    throw new BusinessRuleError(
      emailAvailability,
      'Email is not set up on this server. Share the PDF instead.',
    );
  }
  if (!to) {
    throw new BusinessRuleError(
      emailAvailability,
      `${name} has no email address. Add one, or share the PDF.`,
    );
  }
  enqueueEmail(context, { ...email, to, paragraphs: [`Dear ${name},`, ...email.paragraphs] });
}
