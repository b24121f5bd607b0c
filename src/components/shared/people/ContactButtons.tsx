import { Linking, View } from 'react-native';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import type { PersonContact } from '@/services/api';
import { Button } from '../Button';

/** Returns the first number in `phone`, without formatting or a trailing note such as "ext. 12". */
function toDialString(phone: string | null): string {
  return phone?.match(/\+?\(?\d[\d\s().-]*/)?.[0].replace(/[^\d+]/g, '') ?? '';
}

/** Call, Text and Email buttons for the contact details that `person` has. */
export function ContactButtons({ person: { name, phone, email } }: { person: PersonContact }) {
  const showSnackbar = useSnackbar();
  const dialString = toDialString(phone);
  const channels = [
    { channel: 'call', icon: 'call-outline', scheme: 'tel', address: dialString },
    { channel: 'text', icon: 'chatbubble-outline', scheme: 'sms', address: dialString },
    { channel: 'email', icon: 'mail-outline', scheme: 'mailto', address: email },
  ] as const;
  const availableChannels = channels.filter(({ address }) => address);
  if (availableChannels.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {availableChannels.map(({ channel, icon, scheme, address }) => (
        <Button
          key={channel}
          icon={icon}
          label={t(`people.channels.${channel}`)}
          accessibilityLabel={t(`people.channelLabels.${channel}`, { name })}
          variant="secondary"
          size="small"
          isFlexible
          onPress={() =>
            Linking.openURL(`${scheme}:${address}`).catch(() => showSnackbar(t('people.channelUnavailable')))
          }
        />
      ))}
    </View>
  );
}
