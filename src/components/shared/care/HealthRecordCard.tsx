import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AnimalReference } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { AnimalLinkRow } from '../AnimalLinkRow';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';

interface HealthRecordCardProps {
  icon: IconName;
  tone: Tone;
  kindLabel: string;
  badge: ReactNode;
  title: string;
  subtitle: string;
  animal: AnimalReference;
}

/** The summary at the top of a medication's or a vet visit's screen. */
export function HealthRecordCard({
  icon,
  tone,
  kindLabel,
  badge,
  title,
  subtitle,
  animal,
}: HealthRecordCardProps) {
  return (
    <ListGroup>
      <View className="py-3.5">
        <View className="mb-2.5 flex-row items-center gap-2.5">
          <IconTile icon={icon} tone={tone} />
          <AppText variant="label" color="textMuted" className="flex-1">
            {kindLabel}
          </AppText>
          {badge}
        </View>
        <AppText variant="figure">{title}</AppText>
        <AppText color="textMuted">{subtitle}</AppText>
      </View>
      <AnimalLinkRow animal={animal} />
    </ListGroup>
  );
}
