import { hasOpenStay } from '@/components/shared/animals/animal-text';
import type { IconAction } from '@/components/shared/IconButton';
import { useDownload } from '@/hooks/useDownload';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { downloadKennelCard, type Animal } from '@/services/api';

export function useKennelCardAction({ id, displayName, status }: Animal): IconAction | undefined {
  const { hasPermission } = usePermissions();
  const { startDownload, isDownloading } = useDownload();
  if (!hasPermission('kennels:read') || !hasOpenStay(status)) return undefined;
  return {
    icon: 'print-outline',
    label: t('animals.kennelCard'),
    isBusy: isDownloading,
    onPress: () =>
      startDownload({
        fileName: t('animals.kennelCardFileName', { name: displayName }),
        request: (options) => downloadKennelCard({ ...options, path: { id } }),
      }),
  };
}
