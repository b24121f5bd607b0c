import { Linking, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { t } from '@/i18n';
import type { VetOffice } from '@/services/api';
import { MEDICAL_ICONS } from '../medical-icons';

export function VetOfficeCard({ office, onPress }: { office: VetOffice; onPress?: () => void }) {
  const { name, contact, phone, email, address } = office;
  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={[contact, address].filter(Boolean).join('\n')}
        leading={<IconTile {...MEDICAL_ICONS.office} />}
        onPress={onPress}
      />
      {(phone ?? email) ? (
        <View className="flex-row gap-2 py-3">
          {phone ? (
            <Button
              label={phone}
              accessibilityLabel={t('medical.offices.callNamed', { name, phone })}
              icon="call-outline"
              variant="secondary"
              size="small"
              isFlexible
              onPress={() => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)}
            />
          ) : null}
          {email ? (
            <Button
              label={t('medical.offices.email')}
              accessibilityLabel={t('medical.offices.emailNamed', { name })}
              icon="mail-outline"
              variant="secondary"
              size="small"
              isFlexible
              onPress={() => Linking.openURL(`mailto:${email}`)}
            />
          ) : null}
        </View>
      ) : null}
    </ListGroup>
  );
}
