import { View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import type { Tone } from '@/theme/colors';
import { AppText } from './AppText';

const TONES: Tone[] = ['success', 'info', 'tertiary', 'warning'];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** A person's initials in a circle. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const tone = TONES[name.length % TONES.length] ?? 'success';
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <AppText
        weight="bold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
