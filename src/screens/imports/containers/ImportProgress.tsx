import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Button } from '@/components/shared/Button';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownload } from '@/hooks/useDownload';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { downloadRejectedRows, type ImportDetail, type ImportStatus } from '@/services/api';
import { ImportProgressCard } from '../components/ImportProgressCard';
import { IntakeOnlyBanner } from '../components/IntakeOnlyBanner';
import { IssueList } from '../components/IssueList';
import { RowCountTiles } from '../components/RowCountTiles';
import { useImportActions } from '../useImportActions';

interface ImportProgressProps {
  record: ImportDetail;
  status: Exclude<ImportStatus, 'preview'>;
}

export function ImportProgress({ record, status }: ImportProgressProps) {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const { commitImport, isCommitting, discardAction } = useImportActions(record.id);
  const { startDownload, isDownloading } = useDownload();
  const canImport = usePermissions().canWrite('data:import');
  const { recordType } = record.mapping;

  // The records are written after the commit request has returned, so lists cached since then are stale.
  useEffect(() => {
    if (status !== 'running') void queryClient.invalidateQueries();
  }, [queryClient, status]);

  function openRecords() {
    if (recordType === 'people') navigation.navigate('People');
    else navigation.popTo('Tabs', { screen: 'Animals', params: { view: 'all' } });
  }

  function downloadRejections() {
    startDownload({
      fileName: `${record.fileName.replace(/\.\w+$/, '')}-rejected.csv`,
      request: (options) => downloadRejectedRows({ ...options, path: { id: record.id } }),
    });
  }

  const footers = {
    running: undefined,
    completed: <Button label={t(`imports.progress.open.${recordType}`)} isFlexible onPress={openRecords} />,
    failed: canImport && (
      <Button
        label={t('imports.progress.runAgain')}
        icon="refresh"
        isBusy={isCommitting}
        isFlexible
        onPress={commitImport}
      />
    ),
  };

  return (
    <ScreenScaffold
      title={t('imports.title')}
      subtitle={record.fileName}
      isNarrow
      actions={status === 'failed' && canImport ? [discardAction] : []}
      footer={footers[status]}
    >
      <ImportProgressCard record={record} status={status} />
      <RowCountTiles counts={record} importedLabel={t('imports.preview.imported')} />
      {status === 'completed' && (
        <>
          <IntakeOnlyBanner
            record={record}
            onImportOutcomes={canImport ? () => navigation.popTo('Import') : undefined}
          />
          {record.rejectedRowCount > 0 && (
            <Button
              label={t('imports.progress.downloadRejected')}
              icon="download-outline"
              variant="secondary"
              isBusy={isDownloading}
              onPress={downloadRejections}
            />
          )}
          <IssueList
            title={t('imports.preview.rejections')}
            tone="danger"
            issues={record.preview.rejections}
          />
          <IssueList title={t('imports.preview.notes')} tone="warning" issues={record.preview.notes} />
        </>
      )}
    </ScreenScaffold>
  );
}
