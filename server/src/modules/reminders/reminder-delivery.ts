import type { Dependencies, OrgContext } from '../../context.ts';
import type { RecordLink } from '../../http/record-link.ts';
import type { Channel } from '../messages/messages.tables.ts';
import { enqueueEmail, enqueueSms, isEmailConfigured, isSmsConfigured } from '../messages/outbox.service.ts';
import { notifyUsers, type NotificationContent } from '../notifications/notify-users.ts';
import type { User } from '../users/users.tables.ts';

export interface ReminderMessage {
  notification: NotificationContent & { link: RecordLink };
  email: { subject: string; paragraphs: string[]; actionLabel: string; actionPath: string };
}

/** Returns those of `channels` that are configured on the server and that `user` accepts. */
export function listReachableChannels(
  dependencies: Dependencies,
  user: User,
  channels: readonly Channel[],
): Channel[] {
  const isReachable = {
    email: isEmailConfigured(dependencies) && user.isEmailEnabled,
    sms: isSmsConfigured(dependencies) && user.isSmsEnabled && user.phone !== null,
  };
  return channels.filter((channel) => isReachable[channel]);
}

/** Adds the inbox entry, and queues a message on each of `channels` that reaches `user`. */
export function sendReminder(
  context: OrgContext,
  user: User,
  channels: readonly Channel[],
  { notification, email }: ReminderMessage,
): void {
  notifyUsers(context, [user], notification);
  const { subject, paragraphs } = email;
  const reachableChannels = listReachableChannels(context, user, channels);
  if (reachableChannels.includes('email')) {
    const action = { label: email.actionLabel, url: context.publicUrl + email.actionPath };
    enqueueEmail(context, { to: user.email, subject, paragraphs, action });
  }
  if (reachableChannels.includes('sms') && user.phone) {
    // Intl puts U+202F before AM and PM. It is outside the GSM alphabet, which would cut a segment to 70 characters.
    const body = `${context.organisation.name}: ${notification.title}. ${notification.body}`.replaceAll(
      '\u202F',
      ' ',
    );
    enqueueSms(context, { to: user.phone, subject, body });
  }
}
