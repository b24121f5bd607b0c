import { Pressable, View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import type { Tone } from '@/theme/colors';
import { MAX_PINNED_FONT_SCALE } from '@/theme/typography';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-field px-3"
      style={{ backgroundColor }}
    >
      <Icon name={icon} color={tone} size={20} />
      <View className="flex-1 py-2.5">
        <AppText maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} variant="label" color={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} variant="caption" color={tone}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center active:opacity-60"
        >
          <AppText
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            variant="label"
            weight="bold"
            color={tone}
            className="underline"
          >
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
