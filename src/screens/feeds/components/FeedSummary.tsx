import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Banner } from '@/components/shared/Banner';
import { IconTile } from '@/components/shared/IconTile';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { FeedStatus } from '@/services/api';
import { SITE_TILES } from '../site-tiles';

export function FeedSummary({ feed }: { feed: FeedStatus }) {
  const { formatDateTime } = useFormat();
  const { target, isEnabled, eligibleCount, excludedCount, lastRun } = feed;
  const site = t(`feeds.site.${target}`);
  const lastRunText =
    lastRun &&
    t(lastRun.status === 'ok' ? 'feeds.lastDelivered' : 'feeds.lastFailed', {
      time: formatDateTime(lastRun.createdAt),
    });

  return (
    <View className="gap-3 py-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile {...SITE_TILES[target]} size={44} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText role="heading" variant="heading" className="grow">
              {site}
            </AppText>
            {isEnabled ? (
              <Badge label={t('feeds.nightlyOn')} tone="success" icon="moon" />
            ) : (
              <Badge label={t('feeds.nightlyOff')} />
            )}
          </View>
          <AppText variant="caption" color="textMuted">
            {lastRunText ?? t('feeds.neverSent')}
          </AppText>
        </View>
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="rowTitle" className="max-w-full">
            {t('feeds.readyCount', { count: eligibleCount })}
          </AppText>
          {excludedCount > 0 && (
            <AppText variant="label" color="warning">
              {t('feeds.excludedCount', { count: excludedCount })}
            </AppText>
          )}
        </View>
        <ProgressBar value={eligibleCount} total={eligibleCount + excludedCount} />
      </View>
      {lastRun?.error ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('feeds.notDelivered', { site })}
          message={lastRun.error}
        />
      ) : null}
    </View>
  );
}
