import type { MessageChannel, MessageChannels } from '@/services/api';
import type { IconName } from '../Icon';

export const MESSAGE_CHANNELS: MessageChannel[] = ['email', 'sms'];

export const CHANNEL_ICONS: Record<MessageChannel, IconName> = {
  email: 'mail-outline',
  sms: 'chatbubble-outline',
};

export function isChannelConfigured(configuration: MessageChannels, channel: MessageChannel): boolean {
  return channel === 'email' ? configuration.isEmailConfigured : configuration.isSmsConfigured;
}
