import Constants from 'expo-constants';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { DetailRow } from '@/components/shared/DetailRow';
import type { IconName } from '@/components/shared/Icon';
import type { IconAction } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { useSession } from '@/context/SessionContext';
import { useTheme, type ThemePreference } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { EditProfileSheet } from './EditProfileSheet';
import { ReminderChannelsSection } from './ReminderChannelsSection';
import { SecuritySection } from './SecuritySection';

const THEME_ICONS: Record<ThemePreference, IconName> = {
  system: 'contrast-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function ProfileScreen() {
  const { user, organisation, subscription } = useSession();
  const { preference, setPreference } = useTheme();
  const { hasLargeText } = useLayout();
  const [isEditing, setIsEditing] = useState(false);
  const editAction: IconAction = {
    icon: 'create-outline',
    label: t('profile.edit'),
    onPress: () => setIsEditing(true),
  };

  return (
    <ScreenScaffold title={t('profile.title')} isNarrow actions={subscription.isReadOnly ? [] : [editAction]}>
      <Card className="flex-row items-center gap-3.5">
        {!hasLargeText && <Avatar name={user.name} size={64} />}
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">{user.name}</AppText>
          <AppText variant="caption" color="textMuted" className="mb-1">
            {organisation.name}
          </AppText>
          <View className="flex-row">
            <Badge label={t(`labels.role.${user.role}`)} tone="success" />
          </View>
        </View>
      </Card>
      <Section title={t('profile.appearance')}>
        <View role="radiogroup" aria-label={t('profile.appearance')} className="flex-row flex-wrap gap-2">
          {toOptions(t('profile.themes', { returnObjects: true })).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              icon={THEME_ICONS[value]}
              isSelected={value === preference}
              isFlexible
              onPress={() => setPreference(value)}
            />
          ))}
        </View>
      </Section>
      {subscription.isReadOnly ? (
        <Section title={t('profile.contactDetails')}>
          <ListGroup>
            <DetailRow label={t('users.email')} value={user.email} />
            <DetailRow label={t('users.phone')} value={user.formattedPhone} />
          </ListGroup>
        </Section>
      ) : (
        <ReminderChannelsSection onAddPhone={editAction.onPress} />
      )}
      <SecuritySection />
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('profile.version', { version: Constants.expoConfig?.version })}
      </AppText>
      {isEditing && <EditProfileSheet onClose={() => setIsEditing(false)} />}
    </ScreenScaffold>
  );
}
