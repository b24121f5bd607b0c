import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Person, PersonRole } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Badge, type BadgeProps } from '../Badge';
import { ListRow } from '../ListRow';

/** In order of importance, because a row shows only the first tag. */
const ROLE_TONES: [PersonRole, Tone][] = [
  ['offender', 'danger'],
  ['rescue_partner', 'tertiary'],
  ['foster', 'tertiary'],
  ['volunteer', 'info'],
  ['donor', 'warning'],
  ['adopter', 'success'],
  ['owner', 'info'],
];

function listPersonBadges(person: Person): BadgeProps[] {
  const roleBadges = ROLE_TONES.filter(([role]) => person.roles.includes(role)).map(([role, tone]) => ({
    label: t(`labels.personRole.${role}`),
    tone,
  }));
  return person.isDoNotAdopt
    ? [{ label: t('people.doNotAdopt'), tone: 'danger', icon: 'ban' }, ...roleBadges]
    : roleBadges;
}

export function PersonTags({ person }: { person: Person }) {
  const badges = listPersonBadges(person);
  if (badges.length === 0) return null;
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

export function PersonRow({ person, onPress }: { person: Person; onPress?: () => void }) {
  const { isDesktop, hasLargeText } = useLayout();
  const { phone, email } = person;
  const [firstBadge, ...otherBadges] = listPersonBadges(person);
  return (
    <ListRow
      title={person.name}
      subtitle={joinDetails(phone, (isDesktop || !phone) && email) || t('people.noContactDetails')}
      leading={!hasLargeText && <Avatar name={person.name} />}
      badge={
        firstBadge !== undefined && (
          <View className="flex-row items-center gap-1">
            <Badge {...firstBadge} />
            {otherBadges.length > 0 && (
              <AppText variant="badge" color="textMuted">
                {t('people.moreTags', { count: otherBadges.length })}
              </AppText>
            )}
          </View>
        )
      }
      onPress={onPress}
    />
  );
}
