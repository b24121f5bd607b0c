import { View } from 'react-native';
import { t } from '@/i18n';
import type { PersonContact } from '@/services/api';
import { Card } from '../Card';
import { PersonLinkRow } from '../PersonLinkRow';
import { ContactButtons } from './ContactButtons';

/** A link to a person with buttons to call, text or email them. */
export function ContactCard({ person }: { person: PersonContact }) {
  return (
    <Card className="gap-3">
      <View className="-my-3">
        <PersonLinkRow
          person={person}
          subtitle={person.phone ?? person.email ?? t('people.noContactDetails')}
        />
      </View>
      <ContactButtons person={person} />
    </Card>
  );
}
