import { createTransport } from 'nodemailer';

export interface EmailAttachment {
  fileName: string;
  contentType: string;
  content: Buffer;
}

export interface Email {
  /** The same on every attempt, so that a mail client can discard a duplicate. */
  id: string;
  to: string;
  senderName: string;
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
  attachments: EmailAttachment[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted `email`. */
  send(email: Email): Promise<void>;
}

interface SmtpOptions {
  url: string;
  fromAddress: string;
  timeoutMs?: number;
}

export function createSmtpMailer({ url, fromAddress, timeoutMs = 30_000 }: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  const fromDomain = fromAddress.split('@').at(-1);

  return {
    async send({ id, to, senderName, replyTo, attachments, ...content }) {
      await transport.sendMail({
        ...content,
        messageId: `<${id}@${fromDomain}>`,
        from: { name: senderName, address: fromAddress },
        to: { name: '', address: to },
        replyTo: replyTo ?? undefined,
        attachments: attachments.map(({ fileName, ...attachment }) => ({
          ...attachment,
          filename: fileName,
        })),
      });
    },
  };
}
