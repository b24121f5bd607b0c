import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import { formatHoldDuration } from '@/lib/holds';
import type { Hold } from '@/services/api';

interface ActiveHoldCardProps {
  hold: Hold;
  canChange: boolean;
  onEdit: () => void;
  onRelease: () => void;
}

export function ActiveHoldCard({ hold, canChange, onEdit, onRelease }: ActiveHoldCardProps) {
  const { getToday } = useFormat();
  const kind = t(`holds.kinds.${hold.kind}`);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="time" tone="warning" />
        <View className="flex-1">
          <AppText variant="rowTitle">{kind}</AppText>
          <AppText variant="caption" weight="semibold" color="warning">
            {formatHoldDuration(hold.endDate, getToday())}
          </AppText>
        </View>
      </View>
      <AppText color="textMuted">{hold.reason}</AppText>
      {canChange && (
        <View className="flex-row gap-2.5">
          <Button
            label={t('holds.change')}
            accessibilityLabel={t('holds.changeHold', { kind })}
            variant="neutral"
            size="small"
            isFlexible
            onPress={onEdit}
          />
          <Button
            label={t('holds.release')}
            accessibilityLabel={t('holds.releaseKind', { kind })}
            variant="secondary"
            size="small"
            isFlexible
            onPress={onRelease}
          />
        </View>
      )}
    </Card>
  );
}

export function EndedHoldRow({ hold }: { hold: Hold }) {
  const { toLocalDateTime } = useFormat();
  const lastDate = hold.endedAt ? toLocalDateTime(hold.endedAt).date : (hold.endDate ?? hold.startDate);
  return (
    <ListRow
      title={t(`holds.kinds.${hold.kind}`)}
      subtitle={formatDateRange({ startDate: hold.startDate, endDate: lastDate })}
      trailing={<Badge label={t(`holds.statuses.${hold.status}`)} />}
    >
      <AppText variant="caption" color="textMuted">
        {hold.releaseReason ? t('holds.releasedBecause', { reason: hold.releaseReason }) : hold.reason}
      </AppText>
    </ListRow>
  );
}
