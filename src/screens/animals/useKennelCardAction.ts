import { hasOpenStay } from '@/components/shared/animals/animal-text';
import type { IconAction } from '@/components/shared/IconButton';
import { useDownload } from '@/hooks/useDownload';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { downloadKennelCard, type Animal } from '@/services/api';

export function useKennelCardAction(animal: Animal | undefined): IconAction | undefined {
  const { hasPermission } = usePermissions();
  const { startDownload, isDownloading } = useDownload();
  if (!animal || !hasOpenStay(animal.status) || !hasPermission('kennels:read')) return undefined;
  return {
    icon: 'print-outline',
    label: t('animals.kennelCard'),
    isBusy: isDownloading,
    onPress: () =>
      startDownload({
        fileName: t('animals.kennelCardFileName', { name: animal.displayName }),
        request: (options) => downloadKennelCard({ ...options, path: { id: animal.id } }),
      }),
  };
}
