import { focusManager } from '@tanstack/react-query';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { canScanBarcodes, openCameraSettings } from '@/services/device/camera-support';
import { playSuccessHaptic } from '@/services/device/haptics';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'code128', 'code39', 'code93', 'datamatrix'],
};

interface BarcodeViewfinderProps {
  instructions: string;
  onScan: (text: string) => void;
}

/** Reads QR codes and microchip labels. `onScan` is called once for a code that stays in view. */
export function BarcodeViewfinder({ instructions, onScan }: BarcodeViewfinderProps) {
  const [permission, , refreshPermission] = useCameraPermissions({ get: false, request: canScanBarcodes });
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastText = useRef('');
  const isDenied = permission?.granted === false;

  // Android keeps the app running while the user grants access in Settings.
  useEffect(() => {
    if (isDenied) return focusManager.subscribe(() => void refreshPermission());
  }, [isDenied, refreshPermission]);

  function reportScan(text: string) {
    if (text === lastText.current) return;
    lastText.current = text;
    playSuccessHaptic();
    onScan(text.trim());
  }

  if (!canScanBarcodes || hasFailed || isDenied) {
    return (
      <EmptyState
        isCompact
        icon="scan-outline"
        tone="warning"
        title={t(isDenied ? 'camera.deniedTitle' : 'camera.scanUnavailableTitle')}
        message={t('camera.typeInstead')}
        action={
          isDenied && openCameraSettings
            ? { label: t('camera.openSettings'), onPress: openCameraSettings }
            : undefined
        }
      />
    );
  }
  return (
    <View className="overflow-hidden rounded-card bg-scrim">
      {permission && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ data }) => reportScan(data)}
          onMountError={() => setHasFailed(true)}
        />
      )}
      <View className="my-12 h-48 w-60 self-center rounded-sheet border-4 border-accent" />
      <View className="flex-row items-center gap-3 bg-scrim p-3">
        <AppText color="onScrim" className="flex-1">
          {instructions}
        </AppText>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'camera.lightOff' : 'camera.lightOn')}
          variant="surface"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}
