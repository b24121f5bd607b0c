import { View } from 'react-native';
import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { getKennelOptions, listNearbyKennelsOptions, type Kennel } from '@/services/api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { QueryBoundary } from '../QueryBoundary';
import { Sheet } from '../Sheet';
import { ListSkeleton } from '../Skeleton';
import { formatOccupantNames } from './kennel-text';

export interface KennelFullSheetProps {
  kennelId: string;
  actionLabel?: string;
  onSelect: (kennel: Kennel) => void;
  onClose: () => void;
}

function describeOccupancy({ code, capacity, freeSpaceCount, occupants }: Kennel): string {
  // A kennel with space refuses a litter that is larger than that space.
  if (freeSpaceCount > 0) return t('kennels.tooSmallMessage', { code, count: freeSpaceCount });
  return t('kennels.fullMessage', { code, count: capacity, names: formatOccupantNames(occupants) });
}

/** Explains a `kennel_full` refusal and offers kennels nearby that have space. */
export function KennelFullSheet({
  kennelId,
  actionLabel = t('kennels.moveHere'),
  onSelect,
  onClose,
}: KennelFullSheetProps) {
  const { data: fullKennel } = useApiQuery(getKennelOptions({ path: { id: kennelId } }));
  const nearbyQuery = useApiQuery(listNearbyKennelsOptions({ path: { id: kennelId } }));

  return (
    <Sheet
      title={t('kennels.fullTitle')}
      subtitle={fullKennel && describeOccupancy(fullKennel)}
      leading={<IconTile icon="alert-circle-outline" tone="danger" />}
      onClose={onClose}
    >
      <QueryBoundary query={nearbyQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              isCompact
              icon="grid-outline"
              tone="neutral"
              title={t('kennels.noneFreeTitle')}
              message={t('kennels.noneFreeMessage')}
            />
          ) : (
            <View className="gap-2">
              <AppText variant="label">{t('kennels.freeNearby')}</AppText>
              <ListGroup>
                {items.map((kennel) => (
                  <ListRow
                    key={kennel.id}
                    title={kennel.code}
                    subtitle={joinDetails(
                      kennel.ward,
                      t('kennels.spaceCount', { count: kennel.freeSpaceCount }),
                    )}
                    control={
                      <Button
                        label={actionLabel}
                        accessibilityLabel={`${actionLabel}: ${kennel.code}`}
                        variant="secondary"
                        size="small"
                        onPress={() => onSelect(kennel)}
                      />
                    }
                  />
                ))}
              </ListGroup>
            </View>
          )
        }
      </QueryBoundary>
      <Button label={t('common.cancel')} variant="text" size="small" onPress={onClose} />
    </Sheet>
  );
}
