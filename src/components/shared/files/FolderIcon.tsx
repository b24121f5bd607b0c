import type { FolderAudience } from '@/services/api';
import { IconTile } from '../IconTile';

export function FolderIcon({ audience }: { audience: FolderAudience }) {
  return <IconTile icon="folder" tone={audience === 'staff' ? 'warning' : 'success'} />;
}
