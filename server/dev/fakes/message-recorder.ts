import type { EmailAttachment, Mailer } from '../../src/integrations/mailer.ts';
import type { SmsSender } from '../../src/integrations/sms-sender.ts';

export interface ReceivedMessage {
  channel: 'email' | 'sms';
  recipient: string;
  body: string;
  messageId?: string;
  subject?: string;
  senderName?: string;
  html?: string;
  attachments?: EmailAttachment[];
}

export function createRecordingSmsSender(receivedMessages: ReceivedMessage[]): SmsSender {
  return {
    async send({ to, body }) {
      receivedMessages.push({ channel: 'sms', recipient: to, body });
    },
  };
}

export function createRecordingMailer(receivedMessages: ReceivedMessage[]): Mailer {
  return {
    async send({ to, text, subject, senderName, html, attachments }) {
      receivedMessages.push({
        channel: 'email',
        recipient: to,
        body: text,
        subject,
        senderName,
        html,
        attachments,
      });
    },
  };
}
