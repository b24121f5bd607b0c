import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';

interface SplitColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** Gives `first` two thirds of the width. */
  isFirstWider?: boolean;
}

/** Two columns on a wide window; one above the other on a phone. */
export function SplitColumns({ first, second, isFirstWider = false }: SplitColumnsProps) {
  const { isWide } = useLayout();
  return (
    <View className={isWide ? 'flex-row items-start gap-6' : 'gap-4'}>
      <View className={clsx('gap-4', isWide && (isFirstWider ? 'flex-[2]' : 'flex-1'))}>{first}</View>
      <View className={clsx('gap-4', isWide && 'flex-1')}>{second}</View>
    </View>
  );
}
