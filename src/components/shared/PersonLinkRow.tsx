import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Avatar } from './Avatar';
import type { PersonChoice } from './fields/PersonField';
import { ListRow, type ListRowProps } from './ListRow';

/** A ListRow that shows a person and opens their record. */
export function PersonLinkRow({ person, ...rowProps }: { person: PersonChoice } & Partial<ListRowProps>) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={person.name}
      leading={<Avatar name={person.name} />}
      onPress={() => navigation.push('Person', { personId: person.id })}
      {...rowProps}
    />
  );
}
