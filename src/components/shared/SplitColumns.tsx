import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';

/** Two columns on a wide window; one above the other on a phone. */
export function SplitColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useLayout();
  const columnClass = clsx('gap-4', isWide && 'flex-1');
  return (
    <View className={isWide ? 'flex-row items-start gap-6' : 'gap-4'}>
      <View className={columnClass}>{first}</View>
      <View className={columnClass}>{second}</View>
    </View>
  );
}
