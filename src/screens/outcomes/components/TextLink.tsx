import { Pressable } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import type { ButtonProps } from '@/components/shared/Button';

/** A text button without padding, which aligns with the content around it. */
export function TextLink({
  label,
  accessibilityLabel,
  onPress,
}: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      hitSlop={{ left: 12, right: 12 }}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-60"
    >
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Pressable>
  );
}
