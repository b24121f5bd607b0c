import { Image } from 'expo-image';

export function Logo({ size }: { size: number }) {
  return (
    <Image source={require('@assets/logo.png')} accessibilityLabel="" style={{ width: size, height: size }} />
  );
}
