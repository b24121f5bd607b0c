import { View } from 'react-native';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ContactButtons } from '@/components/shared/people/ContactButtons';
import type { VetOffice } from '@/services/api';
import { MEDICAL_ICONS } from '../medical-icons';

export function VetOfficeCard({ office, onPress }: { office: VetOffice; onPress?: () => void }) {
  const { name, contact, phone, email, address } = office;
  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={[contact, phone, address].filter(Boolean).join('\n')}
        leading={<IconTile {...MEDICAL_ICONS.office} />}
        onPress={onPress}
      />
      {(phone ?? email) ? (
        <View className="py-3">
          <ContactButtons person={office} />
        </View>
      ) : null}
    </ListGroup>
  );
}
