import clsx from 'clsx';
import { createContext, use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

/** True inside a cell of a multi-column list, where a card fills the height of its row. */
export const CardStretchContext = createContext(false);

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
  const isStretched = use(CardStretchContext);
  const cardClass = clsx(
    'overflow-hidden rounded-card border border-border bg-surface',
    isPadded && 'p-3.5',
    isStretched && 'grow',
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
