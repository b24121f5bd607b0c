import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { useLayout } from '@/hooks/useLayout';
import type { IncidentType } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { INCIDENT_ICONS } from '../incident-display';

interface IncidentCardProps {
  type: IncidentType;
  tone: Tone;
  title: string;
  /** Shown at the right of the title. */
  timeLabel: string;
  subtitle: string;
  description?: string;
  onPress: () => void;
  /** Badges. */
  children: ReactNode;
}

export function IncidentCard({
  type,
  tone,
  title,
  timeLabel,
  subtitle,
  description,
  onPress,
  children,
}: IncidentCardProps) {
  const { hasLargeText } = useLayout();
  const maxLineCount = hasLargeText ? 4 : 2;
  return (
    <Card className="flex-row gap-3" onPress={onPress}>
      <IconTile icon={INCIDENT_ICONS[type]} tone={tone} size={44} />
      <View className="flex-1 gap-0.5">
        <View className={hasLargeText ? undefined : 'flex-row items-baseline gap-2'}>
          <AppText
            variant="rowTitle"
            numberOfLines={maxLineCount}
            className={hasLargeText ? undefined : 'flex-1'}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {timeLabel}
          </AppText>
        </View>
        <AppText numberOfLines={maxLineCount}>{subtitle}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted" numberOfLines={maxLineCount}>
            {description}
          </AppText>
        ) : null}
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">{children}</View>
      </View>
    </Card>
  );
}
