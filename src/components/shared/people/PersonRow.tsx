import { View } from 'react-native';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Person, PersonRole } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';

const ROLE_TONES: Record<PersonRole, Tone> = {
  adopter: 'success',
  foster: 'tertiary',
  owner: 'info',
  donor: 'warning',
  volunteer: 'info',
  rescue_partner: 'tertiary',
  offender: 'danger',
};

export function PersonTags({ person }: { person: Person }) {
  if (person.roles.length === 0 && !person.isDoNotAdopt) return null;
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {person.isDoNotAdopt && <Badge label={t('people.doNotAdopt')} tone="danger" icon="ban" />}
      {person.roles.map((role) => (
        <Badge key={role} label={t(`labels.personRole.${role}`)} tone={ROLE_TONES[role]} />
      ))}
    </View>
  );
}

export function PersonRow({ person, onPress }: { person: Person; onPress?: () => void }) {
  return (
    <ListRow
      title={person.name}
      subtitle={joinDetails(person.phone, person.email)}
      leading={<Avatar name={person.name} />}
      onPress={onPress}
    >
      <PersonTags person={person} />
    </ListRow>
  );
}
