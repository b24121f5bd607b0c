import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../loopback.ts';
import type { ReceivedMessage } from './message-recorder.ts';

function toReceivedMessage(mail: ParsedMail, recipient: string): ReceivedMessage {
  return {
    channel: 'email',
    recipient,
    body: mail.text ?? '',
    messageId: mail.messageId,
    subject: mail.subject,
    senderName: mail.from?.value[0]?.name,
    html: mail.html || undefined,
    attachments: mail.attachments.map(({ filename = '', contentType, content }) => ({
      fileName: filename,
      contentType,
      content,
    })),
  };
}

/** Starts an SMTP server on a free loopback port. It appends every email to `receivedMessages`. */
export async function startLoopbackSmtpServer(receivedMessages: ReceivedMessage[]) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        receivedMessages.push(...envelope.rcptTo.map(({ address }) => toReceivedMessage(mail, address)));
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error('Loopback SMTP server:', error.message));
  const port = await listenOnLoopback(smtpServer.server);

  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
