import clsx from 'clsx';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import type { ColorName } from '@/theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { className: 'bg-transparent', color: 'textMuted' },
  tinted: { className: 'bg-success-tint', color: 'success' },
  header: { className: 'bg-header-control', color: 'onHeader' },
  /** On top of a photo. */
  surface: { className: 'bg-surface', color: 'text' },
} satisfies Record<string, { className: string; color: ColorName }>;

const MAX_BADGE_COUNT = 99;

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  isBusy?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  isBusy = false,
  badgeCount = 0,
  variant = 'plain',
}: IconAction & { variant?: keyof typeof VARIANTS }) {
  const colors = useColors();
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className={clsx('h-11 w-11 items-center justify-center rounded-full active:opacity-60', className)}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : <Icon name={icon} color={color} />}
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
          <AppText variant="badge" weight="bold" color="onAccent" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
