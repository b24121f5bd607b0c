import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { FilesScreen } from './containers/FilesScreen';
import { FolderScreen } from './containers/FolderScreen';

export type FileRoutes = {
  Files: undefined;
  /** The menu of file sources is open while `action` is set. */
  Folder: { folderId: string; action?: 'upload' };
};

export const fileScreens: ScreenDefinitions<FileRoutes> = {
  Files: { path: 'files', component: FilesScreen, access: 'files:read' },
  Folder: { path: 'files/:folderId', component: FolderScreen, access: 'files:read' },
};
