import clsx from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/context/ColorContext';
import type { ColorName } from '@/theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-success-tint', color: 'success' },
  neutral: { className: 'bg-neutral-tint', color: 'text' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  text: { className: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  /** For screen readers, where `label` alone is ambiguous: "Give Amoxicillin to Biscuit". */
  accessibilityLabel?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  isFlexible = false,
  accessibilityLabel,
}: ButtonProps) {
  const colors = useColors();
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-field py-2 active:opacity-70',
        size === 'small' ? 'min-h-11 px-4' : 'min-h-control px-5',
        isFlexible && 'shrink grow',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <AppText
        variant={size === 'small' ? 'body' : 'rowTitle'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
