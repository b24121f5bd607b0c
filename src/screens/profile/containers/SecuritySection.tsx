import { useState } from 'react';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { useSessionActions } from '@/context/SessionContext';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { signOutEverywhereMutation } from '@/services/api';
import { ChangePasswordSheet } from './ChangePasswordSheet';

export function SecuritySection() {
  const { signOut } = useSessionActions();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const { save } = useSave(signOutEverywhereMutation(), {
    confirmation: {
      title: t('profile.signOutEverywhere'),
      message: t('profile.signOutEverywhereMessage'),
      confirmLabel: t('profile.signOut'),
      isDestructive: true,
    },
    onSuccess: signOut,
  });

  return (
    <Section title={t('profile.security')}>
      <ListGroup>
        <ListRow
          title={t('profile.changePassword')}
          subtitle={t('profile.changePasswordHint')}
          leading={<IconTile icon="key-outline" tone="warning" />}
          onPress={() => setIsChangingPassword(true)}
        />
        <ListRow
          title={t('profile.signOut')}
          subtitle={t('profile.signOutHint')}
          leading={<IconTile icon="log-out-outline" tone="danger" />}
          onPress={signOut}
        />
        <ListRow
          title={t('profile.signOutEverywhere')}
          subtitle={t('profile.signOutEverywhereHint')}
          leading={<IconTile icon="phone-portrait-outline" tone="danger" />}
          onPress={() => save({})}
        />
      </ListGroup>
      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </Section>
  );
}
