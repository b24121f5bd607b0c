import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface ChartCardProps {
  title: string;
  subtitle?: string;
  /** Badges beside the title, as a legend or a total. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ChartCard({ title, subtitle, trailing, children }: ChartCardProps) {
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View className="flex-row flex-wrap gap-2">{trailing}</View> : null}
      </View>
      {children}
    </Card>
  );
}
