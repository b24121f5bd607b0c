import { useState } from 'react';
import { View } from 'react-native';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { listKennelsInfiniteOptions, type Kennel } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { Badge } from '../Badge';
import { Button, type ButtonAction } from '../Button';
import { Chip } from '../Chip';
import { EmptyState, NoResults } from '../EmptyState';
import type { RecordPickerProps } from '../fields/RecordField';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { PagedGroup } from '../PagedGroup';
import { PICKER_PAGE_SIZE } from '../PickerSheet';
import { SearchBar } from '../SearchBar';
import { Sheet } from '../Sheet';
import { formatOccupantNames } from './kennel-text';

function KennelRow({ kennel, onPress }: { kennel: Kennel; onPress: () => void }) {
  const [occupant] = kennel.occupants;
  return (
    <ListRow
      title={kennel.code}
      subtitle={joinDetails(kennel.ward, formatOccupantNames(kennel.occupants))}
      leading={occupant ? <AnimalPhoto animal={occupant} size={40} /> : <IconTile icon="grid-outline" />}
      trailing={
        kennel.freeSpaceCount > 0 ? (
          <Badge tone="success" label={t('kennels.spaceCount', { count: kennel.freeSpaceCount })} />
        ) : (
          <Badge label={t('kennels.full')} />
        )
      }
      onPress={onPress}
    />
  );
}

interface KennelPickerSheetProps extends RecordPickerProps<Kennel> {
  /** Starts with every kennel listed. By default full kennels appear only in search results. */
  isShowingAll?: boolean;
  /** An alternative to choosing a kennel. */
  footerAction?: ButtonAction;
}

export function KennelPickerSheet({
  title,
  isShowingAll = false,
  footerAction,
  onSelect,
  onClose,
}: KennelPickerSheetProps) {
  const [search, setSearch] = useState('');
  const [includesFull, setIncludesFull] = useState(isShowingAll);
  const hasSpace = includesFull || search ? undefined : true;
  const query = usePagedQuery(
    listKennelsInfiniteOptions({ query: { search, hasSpace, limit: PICKER_PAGE_SIZE } }),
  );

  return (
    <Sheet
      isTall
      title={title}
      onClose={onClose}
      headerContent={
        <SearchBar placeholder={t('kennels.searchPlaceholder')} value={search} onSearch={setSearch} />
      }
      footer={footerAction && <Button {...footerAction} variant="neutral" isFlexible />}
    >
      {search === '' && (
        <View className="flex-row gap-2">
          <Chip
            label={t('kennels.withSpace')}
            isSelected={!includesFull}
            onPress={() => setIncludesFull(false)}
          />
          <Chip
            label={t('kennels.allKennels')}
            isSelected={includesFull}
            onPress={() => setIncludesFull(true)}
          />
        </View>
      )}
      <PagedGroup
        query={query}
        renderItem={(kennel) => <KennelRow kennel={kennel} onPress={() => onSelect(kennel)} />}
        emptyState={
          search ? (
            <NoResults onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              isCompact
              icon="grid-outline"
              title={t(includesFull ? 'kennels.emptyTitle' : 'kennels.noneWithSpace')}
              message={t('kennels.pickerEmptyMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}
