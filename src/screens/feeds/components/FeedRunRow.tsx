import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { FeedRun } from '@/services/api';
import { SITE_TILES } from '../site-tiles';

export function FeedRunRow({ run }: { run: FeedRun }) {
  const { formatDateTime } = useFormat();
  return (
    <ListRow
      title={t(`feeds.site.${run.target}`)}
      subtitle={joinDetails(formatDateTime(run.createdAt), run.trigger === 'manual' && t('feeds.onDemand'))}
      leading={<IconTile {...SITE_TILES[run.target]} />}
      trailing={
        run.status === 'ok' ? (
          <Badge label={t('feeds.animalCount', { count: run.animalCount })} tone="success" icon="checkmark" />
        ) : (
          <Badge label={t('feeds.failed')} tone="danger" />
        )
      }
    >
      {run.error ? (
        <AppText variant="caption" color="danger">
          {run.error}
        </AppText>
      ) : null}
    </ListRow>
  );
}
