import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const Camera = { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) };

export const useCameraPermissions = jest.fn(() => [{ granted: true }]);

/** A camera that is ready at once. Send it a `barcodeScanned` event through the test ID "camera". */
export function CameraView({ ref, onCameraReady, ...viewProps }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///camera/capture.jpg' }) }));
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  return <View testID="camera" {...viewProps} />;
}
