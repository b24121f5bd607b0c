/** Without the browser's own detector, expo-camera would download a decoder from a third-party CDN. */
export const canScanBarcodes = 'BarcodeDetector' in globalThis;

export const openCameraSettings = null;
