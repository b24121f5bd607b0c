import { Button } from '@/components/shared/Button';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLayout } from '@/hooks/useLayout';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { getMessageChannelsOptions, getSessionOptions, updateProfileMutation } from '@/services/api';
import { queryClient } from '@/services/api/query-client';

export function ReminderChannelsSection({ onAddPhone }: { onAddPhone: () => void }) {
  const session = useSession();
  const { hasLargeText } = useLayout();
  const { email, formattedPhone, updatedAt, isEmailEnabled, isSmsEnabled } = session.user;
  const channels = useApiQuery(getMessageChannelsOptions()).data;
  const { save, pendingVariables } = useSave(updateProfileMutation(), {
    // The next toggle needs the new `updatedAt` before the session has been fetched again.
    onSuccess: (user) => queryClient.setQueryData(getSessionOptions().queryKey, { ...session, user }),
  });
  const describeChannel = (isConfigured: boolean | undefined, address: string) =>
    isConfigured === false ? t('profile.channelNotConfigured') : address;
  const smsRowProps = {
    title: t('profile.bySms'),
    subtitle: describeChannel(channels?.isSmsConfigured, formattedPhone ?? t('profile.noPhone')),
    leading: !hasLargeText && <IconTile icon="chatbubble-outline" tone="tertiary" />,
  };

  return (
    <Section title={t('profile.reminders')}>
      <ListGroup>
        <SwitchRow
          title={t('profile.byEmail')}
          subtitle={describeChannel(channels?.isEmailConfigured, email)}
          leading={!hasLargeText && <IconTile icon="mail-outline" tone="info" />}
          value={pendingVariables?.body.isEmailEnabled ?? isEmailEnabled}
          onChange={(value) => save({ body: { isEmailEnabled: value, updatedAt } })}
        />
        {formattedPhone ? (
          <SwitchRow
            {...smsRowProps}
            value={pendingVariables?.body.isSmsEnabled ?? isSmsEnabled}
            onChange={(value) => save({ body: { isSmsEnabled: value, updatedAt } })}
          />
        ) : (
          <ListRow
            {...smsRowProps}
            control={<Button label={t('common.add')} variant="secondary" size="small" onPress={onAddPhone} />}
          />
        )}
      </ListGroup>
    </Section>
  );
}
