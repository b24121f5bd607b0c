import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { ActivityIndicator, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorScope } from '@/context/ColorContext';
import { t } from '@/i18n';
import type { LocalPhoto } from '@/lib/form-photos';
import { reducePhoto } from '@/services/device/photos';
import { darkColors } from '@/theme/colors';
import { IconButton } from './IconButton';

interface CameraCaptureProps {
  onCapture: (photo: LocalPhoto) => void;
  /** Called when the camera cannot start or take the photo. */
  onError: () => void;
  onClose: () => void;
}

/** A full-screen camera that takes one photo. Call `requestCameraAccess` before rendering it. */
export function CameraCapture({ onCapture, onError, onClose }: CameraCaptureProps) {
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  async function takePhoto() {
    if (!cameraRef.current) return;
    setIsReady(false);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      onCapture(await reducePhoto(uri));
    } catch {
      onError();
    }
  }

  return (
    <Modal
      aria-label={t('camera.camera')}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* In a browser a Modal is outside the element that defines the colour variables. */}
      <ColorScope colors={darkColors} className="flex-1 justify-between bg-background">
        <CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setIsReady(true)}
          onMountError={onError}
        />
        <View className="px-4" style={{ paddingTop: insets.top + 16 }}>
          <IconButton icon="close" label={t('common.close')} variant="surface" onPress={onClose} />
        </View>
        <View className="items-center bg-scrim pt-5" style={{ paddingBottom: insets.bottom + 20 }}>
          <Pressable
            role="button"
            aria-label={t('camera.takePhoto')}
            disabled={!isReady}
            onPress={takePhoto}
            className="h-20 w-20 rounded-full border-4 border-on-scrim p-1 active:opacity-60"
          >
            <View className="flex-1 items-center justify-center rounded-full bg-on-scrim">
              {!isReady && <ActivityIndicator aria-hidden color={darkColors.header} />}
            </View>
          </Pressable>
        </View>
      </ColorScope>
    </Modal>
  );
}
