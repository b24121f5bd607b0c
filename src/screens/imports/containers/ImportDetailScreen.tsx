import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getImportOptions, type ImportDetail } from '@/services/api';
import { PreviewStep } from '../components/PreviewStep';
import { ImportProgress } from './ImportProgress';
import { ImportWizard } from './ImportWizard';

const POLL_INTERVAL_MS = 600;

export function ImportDetailScreen() {
  const { importId } = useRouteParams<'ImportDetail'>();
  const canImport = usePermissions().canWrite('data:import');
  const query = useApiQuery({
    ...getImportOptions({ path: { id: importId } }),
    refetchInterval: ({ state }) => (state.data?.status === 'running' ? POLL_INTERVAL_MS : false),
  });

  function renderImport(record: ImportDetail) {
    if (record.status !== 'preview') return <ImportProgress record={record} status={record.status} />;
    if (canImport) return <ImportWizard record={record} />;
    return (
      <ScreenScaffold title={t('imports.title')} subtitle={record.fileName} isNarrow>
        <PreviewStep record={record} />
      </ScreenScaffold>
    );
  }

  return (
    <QueryScreen title={t('imports.title')} query={query}>
      {renderImport}
    </QueryScreen>
  );
}
