import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import type { IncidentType } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { INCIDENT_ICONS } from '../incident-display';

interface IncidentSummaryProps {
  type: IncidentType;
  tone: Tone;
  title: string;
  subtitle: string;
  badges: ReactNode;
  description: string;
  /** Buttons, in a row. Give each `isFlexible`. */
  children?: ReactNode;
}

/** The first card of a call's or a case's screen. */
export function IncidentSummary({
  type,
  tone,
  title,
  subtitle,
  badges,
  description,
  children,
}: IncidentSummaryProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={INCIDENT_ICONS[type]} tone={tone} size={52} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{subtitle}</AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">{badges}</View>
      {description ? <AppText selectable>{description}</AppText> : null}
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </Card>
  );
}
