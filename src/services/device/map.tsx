import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '@/context/ThemeContext';
import type { Position } from '@/services/api';

/** About 550 m from north to south. */
const REGION_DELTA_DEGREES = 0.005;

/** A static map with a marker at `position`. Renders nothing on Android without an API key, where MapView would crash. */
export function PositionMap({ position, label }: { position: Position; label: string }) {
  const { colorScheme } = useTheme();
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsApiKey) return null;
  return (
    // The map takes no touches, so the screen scrolls when a drag starts on it.
    <View
      accessible
      role="img"
      aria-label={label}
      className="h-44 bg-neutral-tint"
      style={{ pointerEvents: 'none' }}
    >
      <MapView
        liteMode
        toolbarEnabled={false}
        userInterfaceStyle={colorScheme}
        region={{ ...position, latitudeDelta: REGION_DELTA_DEGREES, longitudeDelta: REGION_DELTA_DEGREES }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={position} />
      </MapView>
    </View>
  );
}
