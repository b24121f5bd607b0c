import clsx from 'clsx';
import { createContext, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';

/** True inside a Section, where a state such as a load error takes one row. */
export const SectionContext = createContext(false);

interface SectionHeaderProps {
  title: string;
  /** A link at the right. `accessibilityLabel` distinguishes several links named "Add". */
  action?: ButtonAction & { accessibilityLabel?: string };
  /** Plain text at the right. */
  note?: string;
}

export function SectionHeader({ title, action, note }: SectionHeaderProps) {
  const { hasLargeText } = useLayout();
  return (
    <View className={clsx('min-h-11 flex-row items-center gap-x-3', hasLargeText && 'flex-wrap')}>
      <AppText role="heading" variant="heading" className={clsx('py-2', hasLargeText ? 'grow' : 'flex-1')}>
        {title}
      </AppText>
      {note ? (
        <AppText variant="label" color="textMuted">
          {note}
        </AppText>
      ) : null}
      {action && (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 flex-row items-center justify-end gap-1 active:opacity-60"
        >
          {action.icon && <Icon name={action.icon} color="primary" size={18} />}
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View className="-mt-1.5">
      <SectionHeader {...headerProps} />
      <View className="gap-2.5">
        <SectionContext value>{children}</SectionContext>
      </View>
    </View>
  );
}
