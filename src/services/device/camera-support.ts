import { Linking } from 'react-native';

export const canScanBarcodes: boolean = true;

/** Opens the system page on which camera access is granted. Null where the app cannot open one. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
