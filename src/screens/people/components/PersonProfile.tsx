import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon, type IconName } from '@/components/shared/Icon';
import { ContactButtons } from '@/components/shared/people/ContactButtons';
import { PersonTags } from '@/components/shared/people/PersonRow';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { Person } from '@/services/api';

function ProfileLine({ icon, text }: { icon: IconName; text: string | null }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={19} />
      <AppText selectable className="min-w-0 flex-1">
        {text}
      </AppText>
    </View>
  );
}

interface PersonProfileProps {
  person: Person;
  /** Undefined for a user who cannot edit the person. */
  onEdit: (() => void) | undefined;
}

export function PersonProfile({ person, onEdit }: PersonProfileProps) {
  const { hasLargeText } = useLayout();
  const { phone, email, address, notes } = person;
  return (
    <Card className="gap-3.5">
      <View className={hasLargeText ? 'gap-2' : 'flex-row items-center gap-3.5'}>
        <Avatar name={person.name} size={68} />
        <View className={hasLargeText ? undefined : 'flex-1'}>
          <AppText role="heading" variant="figure">
            {person.name}
          </AppText>
          <PersonTags person={person} />
        </View>
      </View>
      <ContactButtons person={person} />
      <View className="gap-3 border-t border-border pt-3.5">
        {!phone && !email && !address && <AppText color="textMuted">{t('people.noContactDetails')}</AppText>}
        <ProfileLine icon="call-outline" text={phone} />
        <ProfileLine icon="mail-outline" text={email} />
        <ProfileLine icon="location-outline" text={address} />
        <ProfileLine icon="reader-outline" text={notes} />
      </View>
      {!phone && !email && onEdit && (
        <Button
          icon="add"
          label={t('people.addContactDetails')}
          variant="secondary"
          size="small"
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
