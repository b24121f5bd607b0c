import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getImportOptions } from '@/services/api';
import { ImportProgress } from './ImportProgress';
import { ImportWizard } from './ImportWizard';

const POLL_INTERVAL_MS = 600;

export function ImportDetailScreen() {
  const { importId } = useRouteParams<'ImportDetail'>();
  const query = useApiQuery({
    ...getImportOptions({ path: { id: importId } }),
    refetchInterval: ({ state }) => (state.data?.status === 'running' ? POLL_INTERVAL_MS : false),
  });

  return (
    <QueryScreen title={t('imports.title')} query={query}>
      {(record) =>
        record.status === 'preview' ? (
          <ImportWizard record={record} />
        ) : (
          <ImportProgress record={record} status={record.status} />
        )
      }
    </QueryScreen>
  );
}
