import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { formatOccupantNames } from '@/components/shared/kennels/kennel-text';
import { useColors } from '@/context/ColorContext';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { BoardKennel, BoardOccupant, OccupantMarker } from '@/services/api';
import { findKennelMarker, MARKER_SYMBOLS } from '../occupant-markers';

const MAX_PHOTO_COUNT = 2;

function MarkerDot({ marker }: { marker: OccupantMarker }) {
  const { icon, tone } = MARKER_SYMBOLS[marker];
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      className="absolute -bottom-1 -right-2 h-7 w-7 items-center justify-center rounded-full border-2 border-surface"
      style={{ backgroundColor }}
    >
      <Icon name={icon} color={tone} size={14} />
    </View>
  );
}

function OccupantPhotos({ occupants }: { occupants: BoardOccupant[] }) {
  return (
    <View className="flex-row">
      {occupants.slice(0, MAX_PHOTO_COUNT).map((occupant, index) => (
        <View key={index} className={clsx('rounded-full border-2 border-surface', index > 0 && '-ml-4')}>
          <AnimalPhoto animal={occupant} size={occupants.length > 1 ? 42 : 56} isRound />
        </View>
      ))}
    </View>
  );
}

export function KennelTile({ kennel, onPress }: { kennel: BoardKennel; onPress?: () => void }) {
  const { hasLargeText } = useLayout();
  const { code, capacity, occupants } = kennel;
  const count = occupants.length;
  const marker = findKennelMarker(kennel);
  const caption = count === 0 ? t('kennels.free') : formatOccupantNames(occupants);
  const description = marker ? `${caption}, ${t(`kennels.markers.${marker}`)}` : caption;
  const tileClass = clsx(
    'grow items-center rounded-card border bg-surface px-2.5 py-2.5',
    count === 0 ? 'border-dashed border-input-border' : 'border-solid border-border',
  );

  const content = (
    <>
      <View className="grow flex-row flex-wrap content-start items-center justify-between gap-x-1 self-stretch">
        <AppText variant="rowTitle" numberOfLines={3} className="max-w-full">
          {code}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('kennels.occupancy', { count, capacity })}
        </AppText>
      </View>
      <View className="my-1 h-[60px] justify-center">
        {count === 0 ? (
          <View className="h-12 w-12 items-center justify-center rounded-full bg-success-tint">
            <Icon name={onPress ? 'add' : 'sparkles-outline'} color="success" />
          </View>
        ) : (
          <OccupantPhotos occupants={occupants} />
        )}
        {marker && <MarkerDot marker={marker} />}
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={count === 0 ? 'textMuted' : 'text'}
        numberOfLines={hasLargeText ? 3 : 1}
        className="text-center"
      >
        {caption}
      </AppText>
    </>
  );
  if (!onPress) return <View className={tileClass}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t('kennels.tileLabel', { code, count, capacity, occupants: description })}
      onPress={onPress}
      className={clsx(tileClass, 'hover:border-primary active:opacity-70')}
    >
      {content}
    </Pressable>
  );
}
