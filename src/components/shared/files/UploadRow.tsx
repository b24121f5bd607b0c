import { View } from 'react-native';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import type { Upload } from './useFileUploads';

interface UploadRowProps {
  upload: Upload;
  onRetry: () => void;
  onDismiss: () => void;
}

export function UploadRow({ upload: { file, progress, failure }, onRetry, onDismiss }: UploadRowProps) {
  const { name } = file;
  if (failure) {
    return (
      <ListRow
        title={name}
        leading={<IconTile icon="alert-circle-outline" tone="danger" size={44} />}
        control={
          <View className="flex-row">
            {failure.isRetryable && (
              <IconButton
                icon="refresh"
                variant="tinted"
                label={t('files.retryUpload', { name })}
                onPress={onRetry}
              />
            )}
            <IconButton icon="close" label={t('files.dismissUpload', { name })} onPress={onDismiss} />
          </View>
        }
      >
        <AppText role="alert" variant="caption" color="danger">
          {failure.message}
        </AppText>
      </ListRow>
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={
        progress === undefined
          ? t('files.uploadWaiting')
          : t('files.uploadProgress', { percentage: formatNumber(progress, { style: 'percent' }) })
      }
      leading={<IconTile icon="cloud-upload-outline" size={44} />}
    >
      <View className="mt-1.5">
        <ProgressBar value={progress ?? 0} total={1} />
      </View>
    </ListRow>
  );
}
