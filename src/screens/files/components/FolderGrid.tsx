import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { FolderIcon } from '@/components/shared/files/FolderIcon';
import { Grid } from '@/components/shared/Grid';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Folder } from '@/services/api';

export function FolderGrid({ folders, onOpen }: { folders: Folder[]; onOpen: (folder: Folder) => void }) {
  const { isWide } = useLayout();
  return (
    <Grid columnCount={isWide ? 4 : 2}>
      {folders.map((folder) => (
        <Card key={folder.id} className="grow gap-2.5" onPress={() => onOpen(folder)}>
          <FolderIcon audience={folder.audience} />
          <View>
            <AppText variant="rowTitle" numberOfLines={2}>
              {folder.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails(
                t('files.fileCount', { count: folder.fileCount }),
                t(`files.audiences.${folder.audience}`),
              )}
            </AppText>
          </View>
        </Card>
      ))}
    </Grid>
  );
}
