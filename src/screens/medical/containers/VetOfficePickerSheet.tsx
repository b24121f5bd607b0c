import { useState } from 'react';
import type { RecordPickerProps } from '@/components/shared/fields/RecordField';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { PICKER_PAGE_SIZE, PickerSheet } from '@/components/shared/PickerSheet';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { listVetOfficesInfiniteOptions, type VetOffice } from '@/services/api';
import { MEDICAL_ICONS } from '../medical-icons';
import { VetOfficeSheet } from './VetOfficeSheet';

export function VetOfficePickerSheet({ title, onSelect, onClose }: RecordPickerProps<VetOffice>) {
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = usePagedQuery(listVetOfficesInfiniteOptions({ query: { search, limit: PICKER_PAGE_SIZE } }));

  if (isCreating)
    return <VetOfficeSheet initialName={search} onCreated={onSelect} onClose={() => setIsCreating(false)} />;
  return (
    <PickerSheet
      title={title}
      searchPlaceholder={t('medical.offices.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      query={query}
      renderItem={(office) => (
        <ListRow
          title={office.name}
          subtitle={joinDetails(office.contact, office.phone)}
          leading={<IconTile {...MEDICAL_ICONS.office} />}
          onPress={() => onSelect(office)}
        />
      )}
      emptyMessage={t('medical.offices.emptyMessage')}
      createAction={{ label: t('medical.offices.add'), onPress: () => setIsCreating(true) }}
      onClose={onClose}
    />
  );
}
