import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { Card } from './Card';

/** One placeholder shape. `className` sets its size. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={clsx('rounded-field bg-neutral-tint', className)} />;
}

/** Groups placeholder shapes and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2.5">
      {children}
    </View>
  );
}

function RowSkeleton() {
  return (
    <Card className="flex-row items-center gap-3">
      <SkeletonBlock className="h-14 w-14" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3 w-2/5" />
        <SkeletonBlock className="h-3 w-3/4" />
        <SkeletonBlock className="h-3 w-1/2" />
      </View>
    </Card>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <RowSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <RowSkeleton />
      {[0, 1].map((index) => (
        <Card key={index} className="gap-4">
          <SkeletonBlock className="h-4 w-1/3" />
          <SkeletonBlock className="h-3 w-full" />
          <SkeletonBlock className="h-3 w-5/6" />
          <SkeletonBlock className="h-3 w-2/3" />
        </Card>
      ))}
    </Skeleton>
  );
}
