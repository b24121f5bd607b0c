import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Person } from '@/services/api';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { PersonTags } from './PersonRow';

export interface DuplicatePeopleSheetProps {
  people: Person[];
  onSelect: (person: Person) => void;
  onCreate: () => void;
  onClose: () => void;
}

export function DuplicatePeopleSheet({ people, onSelect, onCreate, onClose }: DuplicatePeopleSheetProps) {
  return (
    <Sheet
      title={t('people.duplicateTitle')}
      subtitle={t('people.duplicateMessage', { count: people.length })}
      leading={<IconTile icon="people-outline" tone="warning" />}
      footer={<Button label={t('people.createAnyway')} variant="text" isFlexible onPress={onCreate} />}
      onClose={onClose}
    >
      {people.map((person) => (
        <Card key={person.id} isPadded={false} className="px-3.5 pb-3.5">
          <ListRow
            title={person.name}
            subtitle={joinDetails(person.archivedAt && t('people.archived'), person.phone, person.email)}
            leading={<Avatar name={person.name} />}
          >
            <PersonTags person={person} />
          </ListRow>
          <Button
            label={t('people.useExisting', { name: person.name })}
            size="small"
            onPress={() => onSelect(person)}
          />
        </Card>
      ))}
    </Sheet>
  );
}
