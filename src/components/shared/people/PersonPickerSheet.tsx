import { useState } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listPeopleInfiniteOptions, type Person } from '@/services/api';
import type { RecordPickerProps } from '../fields/RecordField';
import { PICKER_PAGE_SIZE, PickerSheet } from '../PickerSheet';
import { NewPersonSheet } from './NewPersonSheet';
import { PersonRow } from './PersonRow';

export function PersonPickerSheet({ title, onSelect, onClose }: RecordPickerProps<Person>) {
  const { canWrite } = usePermissions();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = usePagedQuery(listPeopleInfiniteOptions({ query: { search, limit: PICKER_PAGE_SIZE } }));

  if (isCreating)
    return <NewPersonSheet search={search} onSaved={onSelect} onClose={() => setIsCreating(false)} />;
  return (
    <PickerSheet
      title={title}
      searchPlaceholder={t('people.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      query={query}
      renderItem={(person) => <PersonRow person={person} onPress={() => onSelect(person)} />}
      emptyMessage={t('people.emptyMessage')}
      createAction={
        canWrite('people:write')
          ? { label: t('people.newPerson'), onPress: () => setIsCreating(true) }
          : undefined
      }
      onClose={onClose}
    />
  );
}
