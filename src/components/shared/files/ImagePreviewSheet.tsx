import { Sheet, type SheetProps } from '../Sheet';
import { StoredImage } from '../StoredImage';

type ImagePreviewSheetProps = Pick<SheetProps, 'title' | 'footer' | 'onClose'> & { fileKeys: string[] };

export function ImagePreviewSheet({ fileKeys, ...sheetProps }: ImagePreviewSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {fileKeys.map((fileKey) => (
        <StoredImage
          key={fileKey}
          fileKey={fileKey}
          variant="original"
          alt={sheetProps.title}
          contentFit="contain"
          style={{ width: '100%', aspectRatio: 1, borderRadius: 14 }}
        />
      ))}
    </Sheet>
  );
}
