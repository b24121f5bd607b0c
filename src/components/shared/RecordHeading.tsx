import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RecordHeadingProps {
  icon: IconName;
  tone: Tone;
  kindLabel: string;
  badge: ReactNode;
  title: string;
  subtitle?: string;
}

/** The first row of the ListGroup that summarises a record on its own screen. */
export function RecordHeading({ icon, tone, kindLabel, badge, title, subtitle }: RecordHeadingProps) {
  return (
    <View className="py-3.5">
      <View className="mb-2.5 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <IconTile icon={icon} tone={tone} />
        <AppText variant="label" color="textMuted" className="max-w-full grow">
          {kindLabel}
        </AppText>
        {badge}
      </View>
      <AppText role="heading" variant="figure">
        {title}
      </AppText>
      {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
    </View>
  );
}
