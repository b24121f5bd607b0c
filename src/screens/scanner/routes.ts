import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { ScannerScreen } from './containers/ScannerScreen';

export type ScannerRoutes = {
  Scanner: undefined;
};

export const scannerScreens: ScreenDefinitions<ScannerRoutes> = {
  Scanner: { path: 'scan', component: ScannerScreen, access: 'animals:read' },
};
