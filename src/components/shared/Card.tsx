import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isPadded?: boolean;
  /** Layout classes for the content. */
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, accessibilityLabel, isPadded = true, className, children }: CardProps) {
  const cardClass = clsx(
    'overflow-hidden rounded-card border border-border bg-surface',
    isPadded && 'p-3.5',
    className,
  );
  if (!onPress) return <View className={cardClass}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(cardClass, 'hover:border-input-border active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}
