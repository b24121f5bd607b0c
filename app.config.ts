import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const BRAND_COLOR = '#0B7A63';
const APPLICATION_ID = 'app.tailstead.mobile';
const CAMERA_PERMISSION =
  'Tailstead uses the camera to photograph animals and documents, and to scan kennel cards and microchip labels.';
const FACE_ID_PERMISSION =
  'Tailstead uses Face ID to check that a member of staff has the phone back after a contract is signed.';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

/** Reminders are local notifications. The push entitlement that expo-notifications adds needs a paid Apple account. */
const withoutPushEntitlement: ConfigPlugin = (expoConfig) =>
  withEntitlementsPlist(expoConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const config: ExpoConfig = {
  name: 'Tailstead',
  slug: 'tailstead',
  scheme: 'tailstead',
  version: '1.0.0',
  icon: './assets/icon.png',
  // Applies to phones, which in landscape are too short for a form and its keyboard.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Tailstead connects to your shelter’s server on this network.',
      // The share sheet's "Save Image" terminates an app that lacks this key.
      NSPhotoLibraryAddUsageDescription: 'Tailstead saves the pictures that you choose to your photos.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Without it, Android 12 and later may delay a medication reminder.
    permissions: ['SCHEDULE_EXACT_ALARM'],
    // Expo's template requests it, but the app draws nothing over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: BRAND_COLOR },
  plugins: [
    'expo-font',
    'expo-image',
    // The text is English, so the layout must not be mirrored on a right-to-left device.
    ['expo-localization', { supportsRTL: false }],
    'expo-video',
    '@react-native-community/datetimepicker',
    // Both plugins write NSFaceIDUsageDescription.
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Tailstead adds the photos that you choose to your shelter’s records.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tailstead uses your location to record where a call or case took place.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { serverUrl: process.env.SERVER_URL, hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default withoutPushEntitlement(config);
