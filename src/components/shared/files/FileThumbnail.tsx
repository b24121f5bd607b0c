import { StyleSheet, View } from 'react-native';
import type { StoredFile } from '@/services/api';
import { IconTile } from '../IconTile';
import { StoredImage } from '../StoredImage';

const SIZE = 44;

export function FileThumbnail({ file }: { file: StoredFile }) {
  if (file.isImage) {
    return (
      <View aria-hidden className="h-11 w-11 overflow-hidden rounded-[13px] bg-neutral-tint">
        <StoredImage fileKey={file.key} style={StyleSheet.absoluteFill} />
      </View>
    );
  }
  if (file.kind === 'contract') return <IconTile icon="document-lock-outline" size={SIZE} />;
  if (file.contentType === 'application/pdf')
    return <IconTile icon="document-text-outline" tone="info" size={SIZE} />;
  return <IconTile icon="document-outline" tone="neutral" size={SIZE} />;
}
