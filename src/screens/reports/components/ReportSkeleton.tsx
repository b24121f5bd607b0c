import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Skeleton, SkeletonBlock } from '@/components/shared/Skeleton';

const BAR_HEIGHT_CLASSES = ['h-32', 'h-28', 'h-20', 'h-24', 'h-16', 'h-14'];

export function ReportSkeleton() {
  return (
    <Skeleton>
      <Card className="flex-row items-center gap-4">
        <View className="h-[108px] w-[108px] rounded-full border-[11px] border-neutral-tint" />
        <View className="flex-1 gap-3">
          <SkeletonBlock className="h-4 w-3/4" />
          <SkeletonBlock className="h-3 w-1/2" />
        </View>
      </Card>
      <Card className="gap-4">
        <SkeletonBlock className="h-4 w-1/3" />
        <View className="flex-row items-end justify-around">
          {BAR_HEIGHT_CLASSES.map((heightClass) => (
            <SkeletonBlock key={heightClass} className={`w-9 ${heightClass}`} />
          ))}
        </View>
      </Card>
    </Skeleton>
  );
}
