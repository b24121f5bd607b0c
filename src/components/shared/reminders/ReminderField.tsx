import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { toggleValue } from '@/lib/options';
import { listTeamMembersOptions } from '@/services/api';
import { Chip } from '../Chip';
import { FieldFrame } from '../fields/FieldFrame';
import { useField, type FieldProps } from '../fields/useField';
import { LeadTimeChips } from './LeadTimeChips';
import { CHANNEL_ICONS, MESSAGE_CHANNELS } from './message-channels';
import { MissingPhoneBanner } from './MissingPhoneBanner';
import type { ReminderValue } from './reminder-form';
import { UnconfiguredChannelBanners } from './UnconfiguredChannelBanners';

/** Holds a ReminderValue: when to remind, on which channels, and whom. */
export function ReminderField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>) {
  const { value, setValue, frameProps } = useField<Values, ReminderValue>({
    control,
    name,
    label: t('reminders.recipients'),
  });
  const members = useApiQuery(listTeamMembersOptions()).data?.items ?? [];
  const { channels, recipientIds } = value;
  const recipients = members.filter(({ id }) => recipientIds.includes(id));
  const isEveryoneSelected = recipients.length === members.length;
  const changeValue = (changes: Partial<ReminderValue>) => setValue({ ...value, ...changes });

  return (
    <View className="gap-4">
      <FieldFrame label={t('reminders.leadTime')}>
        <LeadTimeChips
          value={value.remindMinutes}
          onChange={(remindMinutes) => changeValue({ remindMinutes })}
        />
      </FieldFrame>
      {value.remindMinutes !== null && (
        <>
          <FieldFrame label={t('reminders.sendBy')} hint={t('reminders.sendByHint')}>
            <View role="group" aria-label={t('reminders.sendBy')} className="flex-row gap-2">
              {MESSAGE_CHANNELS.map((channel) => (
                <Chip
                  key={channel}
                  role="checkbox"
                  isFlexible
                  icon={CHANNEL_ICONS[channel]}
                  label={t(`messages.channel.${channel}`)}
                  isSelected={channels.includes(channel)}
                  onPress={() => changeValue({ channels: toggleValue(channels, channel) })}
                />
              ))}
            </View>
          </FieldFrame>
          <UnconfiguredChannelBanners channels={channels} />
          <FieldFrame {...frameProps}>
            <View role="group" aria-label={frameProps.label} className="flex-row flex-wrap gap-2">
              {members.length > 2 && (
                <Chip
                  role="checkbox"
                  icon="people-outline"
                  label={t('reminders.everyone')}
                  isSelected={isEveryoneSelected}
                  onPress={() =>
                    changeValue({ recipientIds: isEveryoneSelected ? [] : members.map(({ id }) => id) })
                  }
                />
              )}
              {members.map((member) => (
                <Chip
                  key={member.id}
                  role="checkbox"
                  label={member.name}
                  isSelected={recipientIds.includes(member.id)}
                  onPress={() => changeValue({ recipientIds: toggleValue(recipientIds, member.id) })}
                />
              ))}
            </View>
          </FieldFrame>
          {channels.includes('sms') &&
            recipients
              .filter(({ hasPhone }) => !hasPhone)
              .map((member) => <MissingPhoneBanner key={member.id} member={member} />)}
        </>
      )}
    </View>
  );
}
