import { View } from 'react-native';
import { Badge } from '@/components/shared/Badge';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { CHANNEL_ICONS } from '@/components/shared/reminders/message-channels';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { OutboxMessage } from '@/services/api';

const STATUS_TONES = { sent: 'success', pending: 'warning', failed: 'danger' } as const;

interface MessageCardProps {
  message: OutboxMessage;
  isRetrying: boolean;
  /** Absent while the subscription is read-only. */
  onRetry?: () => void;
}

export function MessageCard({ message, isRetrying, onRetry }: MessageCardProps) {
  const { formatTime } = useFormat();
  const { channel, recipient, status, nextAttemptAt, lastError, canRetry } = message;
  const tone = STATUS_TONES[status];

  return (
    <Card isPadded={false} className="px-3.5">
      <ListRow
        title={message.subject}
        subtitle={recipient}
        leading={<IconTile icon={CHANNEL_ICONS[channel]} tone={channel === 'email' ? 'info' : 'tertiary'} />}
        badge={<Badge label={t(`messages.status.${status}`)} tone={tone} />}
      >
        <AppText variant="badge" weight="regular" color="textMuted" className="mt-0.5">
          {formatTime(message.createdAt)}
        </AppText>
      </ListRow>
      {lastError ? (
        <View className="gap-2 pb-3.5">
          <Banner
            tone={tone}
            icon="alert-circle-outline"
            title={joinDetails(
              t('messages.attemptCount', { count: message.attemptCount }),
              nextAttemptAt && t('messages.nextAttempt', { time: formatTime(nextAttemptAt) }),
            )}
            message={lastError}
          />
          {canRetry && onRetry && (
            <Button
              label={t('messages.retry')}
              accessibilityLabel={t('messages.retryTo', { recipient })}
              icon="refresh"
              variant="secondary"
              size="small"
              isBusy={isRetrying}
              onPress={onRetry}
            />
          )}
          {status === 'failed' && !canRetry && (
            <AppText variant="caption" color="textMuted">
              {t('messages.cannotRetry')}
            </AppText>
          )}
        </View>
      ) : null}
    </Card>
  );
}
