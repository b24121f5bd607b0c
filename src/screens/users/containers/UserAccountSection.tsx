import { useState } from 'react';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { useConfirmation } from '@/context/DialogContext';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateUserMutation, type ManagedUser } from '@/services/api';
import { SetUserPasswordSheet } from './SetUserPasswordSheet';

export function UserAccountSection({ user, isReadOnly }: { user: ManagedUser; isReadOnly: boolean }) {
  const requestConfirmation = useConfirmation();
  const [isSettingPassword, setIsSettingPassword] = useState(false);
  const { save } = useSave(updateUserMutation(), {
    successMessage: ({ isActive, name }) =>
      t(isActive ? 'users.userReactivated' : 'users.userDeactivated', { name }),
  });
  const setActive = (isActive: boolean) =>
    save({ path: { id: user.id }, body: { isActive, updatedAt: user.updatedAt } });

  async function deactivateUser() {
    const isConfirmed = await requestConfirmation({
      title: t('users.deactivateTitle', { name: user.name }),
      message: t('users.deactivateMessage'),
      confirmLabel: t('users.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) await setActive(false);
  }

  if (!user.isActive && isReadOnly) return null;
  return (
    <Section title={t('users.account')}>
      {user.isActive ? (
        <ListGroup>
          <ListRow
            title={t('users.setPassword')}
            subtitle={t('users.setPasswordHint')}
            leading={<IconTile icon="key-outline" tone="warning" />}
            onPress={() => setIsSettingPassword(true)}
          />
          <ListRow
            title={t('users.deactivate')}
            subtitle={t('users.deactivateHint')}
            leading={<IconTile icon="person-remove-outline" tone="danger" />}
            onPress={deactivateUser}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            title={t('users.reactivate')}
            subtitle={t('users.reactivateHint')}
            leading={<IconTile icon="person-add-outline" />}
            onPress={() => setActive(true)}
          />
        </ListGroup>
      )}
      {isSettingPassword && <SetUserPasswordSheet user={user} onClose={() => setIsSettingPassword(false)} />}
    </Section>
  );
}
