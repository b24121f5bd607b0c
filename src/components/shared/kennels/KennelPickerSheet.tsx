import { useState } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { listKennelsInfiniteOptions, type Kennel } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { Badge } from '../Badge';
import type { ButtonAction } from '../Button';
import type { RecordPickerProps } from '../fields/RecordField';
import { FilterChips } from '../FilterChips';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { PICKER_PAGE_SIZE, PickerSheet } from '../PickerSheet';
import { formatOccupantNames } from './kennel-text';

const SCOPE_OPTIONS = [
  { value: false, label: t('kennels.withSpace') },
  { value: true, label: t('kennels.allKennels') },
];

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
    <PickerSheet
      title={title}
      searchPlaceholder={t('kennels.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      query={query}
      renderItem={(kennel) => <KennelRow kennel={kennel} onPress={() => onSelect(kennel)} />}
      emptyMessage={t('kennels.noneWithSpace')}
      filters={
        search === '' && (
          <FilterChips options={SCOPE_OPTIONS} value={includesFull} onChange={setIncludesFull} />
        )
      }
      footerAction={footerAction}
      onClose={onClose}
    />
  );
}
