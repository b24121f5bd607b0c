import { Button } from '@/components/shared/Button';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { formatFileSize } from '@/lib/file-size';
import { getExportSummaryOptions } from '@/services/api';
import { ExportContents } from '../components/ExportContents';
import { useArchiveDownload } from '../useArchiveDownload';

export function ExportScreen() {
  const query = useApiQuery(getExportSummaryOptions());
  const { startDownload, cancelDownload, isDownloading, byteCount } = useArchiveDownload();

  return (
    <QueryScreen title={t('dataExport.title')} query={query}>
      {(summary) => (
        <ScreenScaffold
          title={t('dataExport.title')}
          isNarrow
          footer={
            <>
              {isDownloading && (
                <Button label={t('common.cancel')} variant="neutral" onPress={cancelDownload} />
              )}
              <Button
                label={
                  isDownloading
                    ? t('dataExport.downloading', { size: formatFileSize(byteCount) })
                    : t('dataExport.download')
                }
                icon="download-outline"
                isBusy={isDownloading}
                isFlexible
                onPress={() => startDownload(summary.archiveName)}
              />
            </>
          }
        >
          <ExportContents summary={summary} />
        </ScreenScaffold>
      )}
    </QueryScreen>
  );
}
