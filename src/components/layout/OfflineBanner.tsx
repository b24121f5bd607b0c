import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { Banner } from '@/components/shared/Banner';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { getSessionQueryKey } from '@/services/api';

/** Returns when the oldest data on the visible screen was loaded, or undefined if it shows none. */
function useOldestLoadTime(): number | undefined {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => {
    const sessionQuery = cache.find({ queryKey: getSessionQueryKey() });
    const loadTimes = cache
      .findAll({
        type: 'active',
        predicate: (query) => query !== sessionQuery && query.state.data !== undefined,
      })
      .map((query) => query.state.dataUpdatedAt);
    return loadTimes.length > 0 ? Math.min(...loadTimes) : undefined;
  });
}

export function OfflineBanner() {
  const { formatDateTime } = useFormat();
  const loadTime = useOldestLoadTime();
  const title = loadTime
    ? t('common.offlineSince', { time: formatDateTime(loadTime) })
    : t('common.noConnection');
  return <Banner tone="warning" icon="cloud-offline-outline" title={title} />;
}
