import type { IconAction } from '@/components/shared/IconButton';
import { useDownload } from '@/hooks/useDownload';
import { t } from '@/i18n';
import { exportDrugLog, type DrugBottle } from '@/services/api';

/** Returns the action that exports the ledger of `bottle`, or of every bottle. */
export function useDrugLogExport(bottle?: DrugBottle): IconAction {
  const { startDownload, isDownloading } = useDownload();
  const fileName = bottle
    ? t('endOfLife.drugLog.bottleExportFileName', { number: bottle.number })
    : t('endOfLife.drugLog.exportFileName');
  return {
    icon: 'download-outline',
    label: t('endOfLife.drugLog.export'),
    isBusy: isDownloading,
    onPress: () =>
      startDownload({
        fileName,
        request: (options) => exportDrugLog({ ...options, query: { bottleId: bottle?.id } }),
      }),
  };
}
