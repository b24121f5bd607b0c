import { useState } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listAnimalsInfiniteOptions, type AnimalSummary, type ListAnimalsData } from '@/services/api';
import type { ButtonAction } from '../Button';
import type { RecordPickerProps } from '../fields/RecordField';
import { PICKER_PAGE_SIZE, PickerSheet } from '../PickerSheet';
import { AnimalRow } from './AnimalRow';
import { NewOwnedAnimalSheet } from './NewOwnedAnimalSheet';

export interface AnimalPickerOptions {
  /** Without a filter the picker offers every animal, latest intake first. */
  filter?: ListAnimalsData['query'];
  /** Offers to create the record of an owned pet. */
  canCreate?: boolean;
  /** An alternative to choosing an animal. */
  footerAction?: ButtonAction;
}

export function AnimalPickerSheet({
  title,
  filter,
  canCreate = false,
  footerAction,
  onSelect,
  onClose,
}: RecordPickerProps<AnimalSummary> & AnimalPickerOptions) {
  const { canWrite } = usePermissions();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = usePagedQuery(
    listAnimalsInfiniteOptions({ query: { ...filter, search, limit: PICKER_PAGE_SIZE } }),
  );

  if (isCreating) return <NewOwnedAnimalSheet onSaved={onSelect} onClose={() => setIsCreating(false)} />;
  return (
    <PickerSheet
      title={title}
      searchPlaceholder={t('animals.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      query={query}
      renderItem={(animal) => <AnimalRow animal={animal} onPress={() => onSelect(animal)} />}
      emptyMessage={t('animals.picker.emptyMessage')}
      createAction={
        canCreate && canWrite('animals:write')
          ? { label: t('animals.picker.newPet'), onPress: () => setIsCreating(true) }
          : undefined
      }
      footerAction={footerAction}
      onClose={onClose}
    />
  );
}
