import { z } from 'zod';
import { Banner } from '@/components/shared/Banner';
import { DetailRow } from '@/components/shared/DetailRow';
import { RadioField } from '@/components/shared/fields/RadioField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { emailSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import {
  getUserOptions,
  resendInvitationMutation,
  updateUserMutation,
  type ManagedUser,
  type Role,
} from '@/services/api';
import { UserRow } from '../components/UserRow';
import { ROLE_OPTIONS } from '../role-options';
import { UserAccountSection } from './UserAccountSection';

const userFormSchema = z.object({
  name: requiredTextSchema,
  email: emailSchema,
  phone: textSchema,
  role: z.custom<Role>(),
});

function UserForm({ user, isCurrentUser }: { user: ManagedUser; isCurrentUser: boolean }) {
  const navigation = useAppNavigation();
  const path = { id: user.id };
  const emailHint = t(user.isInvited ? 'users.invitedEmailHint' : 'users.emailHint');
  const form = useRecordForm(userFormSchema, user, ({ name, email, formattedPhone, role }) => ({
    name,
    email,
    phone: formattedPhone ?? '',
    role,
  }));
  const { save, isSaving } = useSave(updateUserMutation(), {
    form,
    successMessage: t('common.saved'),
    // An admin who gives up that role can no longer open the screens below this one.
    onSuccess: ({ role }) =>
      isCurrentUser && role !== 'admin' ? navigation.popTo('Tabs', { screen: 'Home' }) : navigation.goBack(),
  });
  const invitation = useSave(resendInvitationMutation(), {
    successMessage: t('users.invitationSent', { email: user.email }),
  });

  return (
    <FormScreen
      title={t('users.user')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path, body: form.getChanges(values) }))}
    >
      <UserRow user={user} />
      {user.isInvited && user.isActive && (
        <Banner
          tone="warning"
          icon="mail-outline"
          title={t('users.invitationPending')}
          message={t('users.invitationPendingMessage')}
          action={{ label: t('users.resend'), onPress: () => invitation.save({ path }) }}
        />
      )}
      <RadioField control={form.control} name="role" label={t('users.role')} options={ROLE_OPTIONS} />
      <TextField control={form.control} name="name" label={t('users.name')} kind="name" />
      <TextField
        control={form.control}
        name="email"
        label={t('users.email')}
        hint={isCurrentUser ? undefined : emailHint}
        kind="email"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('users.phone')}
        hint={t('users.phoneHint')}
        kind="phone"
      />
      {!isCurrentUser && <UserAccountSection user={user} isReadOnly={false} />}
    </FormScreen>
  );
}

export function UserScreen() {
  const { userId } = useRouteParams<'User'>();
  const session = useSession();
  const isCurrentUser = userId === session.user.id;
  const query = useApiQuery(getUserOptions({ path: { id: userId } }));

  return (
    <QueryScreen title={t('users.user')} query={query}>
      {(user) =>
        session.subscription.isReadOnly ? (
          <ScreenScaffold title={t('users.user')} isNarrow>
            <UserRow user={user} />
            <ListGroup>
              <DetailRow label={t('users.phone')} value={user.formattedPhone} />
            </ListGroup>
            {!isCurrentUser && <UserAccountSection user={user} isReadOnly />}
          </ScreenScaffold>
        ) : (
          <UserForm user={user} isCurrentUser={isCurrentUser} />
        )
      }
    </QueryScreen>
  );
}
