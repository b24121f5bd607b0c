import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { getMessageChannelsOptions, type MessageChannel } from '@/services/api';
import { Banner } from '../Banner';
import { isChannelConfigured } from './message-channels';

/** Shows a warning for each of `channels` that the server cannot send on. */
export function UnconfiguredChannelBanners({ channels }: { channels: MessageChannel[] }) {
  const { data: configuration } = useApiQuery(getMessageChannelsOptions());
  return channels
    .filter((channel) => configuration && !isChannelConfigured(configuration, channel))
    .map((channel) => (
      <Banner
        key={channel}
        tone="warning"
        icon="alert-circle-outline"
        title={t('messages.notConfiguredTitle', { channel: t(`messages.channel.${channel}`) })}
        message={t('messages.notConfiguredMessage')}
      />
    ));
}
