import { useState } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listPeopleInfiniteOptions, type Person, type PersonRole } from '@/services/api';
import type { RecordPickerProps } from '../fields/RecordField';
import { FilterChips } from '../FilterChips';
import { PICKER_PAGE_SIZE, PickerSheet } from '../PickerSheet';
import { NewPersonSheet } from './NewPersonSheet';
import { PersonRow } from './PersonRow';

export interface PersonPickerOptions {
  /** The picker opens on the people with this role, if there are any. A search always covers everyone. */
  suggestedRole?: PersonRole;
}

export function PersonPickerSheet({
  title,
  suggestedRole,
  onSelect,
  onClose,
}: RecordPickerProps<Person> & PersonPickerOptions) {
  const { canWrite } = usePermissions();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [role, setRole] = useState(suggestedRole);
  const query = usePagedQuery(listPeopleInfiniteOptions({ query: { search, limit: PICKER_PAGE_SIZE } }));
  const roleQuery = usePagedQuery(
    listPeopleInfiniteOptions({ query: { search: '', role: suggestedRole, limit: PICKER_PAGE_SIZE } }),
  );
  const hasRoleFilter = suggestedRole !== undefined && search === '' && roleQuery.data?.length !== 0;

  if (isCreating)
    return <NewPersonSheet search={search} onSaved={onSelect} onClose={() => setIsCreating(false)} />;
  return (
    <PickerSheet
      title={title}
      searchPlaceholder={t('people.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      query={hasRoleFilter && role ? roleQuery : query}
      filters={
        hasRoleFilter && (
          <FilterChips
            options={[
              { value: suggestedRole, label: t(`labels.personRole.${suggestedRole}`) },
              { value: undefined, label: t('common.all') },
            ]}
            value={role}
            onChange={setRole}
          />
        )
      }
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
