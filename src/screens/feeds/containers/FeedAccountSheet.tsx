import { z } from 'zod';
import { Button } from '@/components/shared/Button';
import { PasswordField } from '@/components/shared/fields/PasswordField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { deleteFeedAccountMutation, saveFeedAccountMutation, type FeedStatus } from '@/services/api';
import { SITE_TILES } from '../site-tiles';

const accountFormSchema = z.object({
  shelterId: textSchema,
  username: requiredTextSchema,
  password: requiredTextSchema,
  hasHeaderRow: z.boolean(),
});

export function FeedAccountSheet({ feed, onClose }: { feed: FeedStatus; onClose: () => void }) {
  const { target, accountStatus, hasHeaderRow } = feed;
  const site = t(`feeds.site.${target}`);
  const form = useAppForm(accountFormSchema, { shelterId: '', username: '', password: '', hasHeaderRow });
  const { save, isSaving } = useSave(saveFeedAccountMutation(), {
    form,
    successMessage: t('feeds.loginSaved'),
    onSuccess: onClose,
  });
  const removal = useSave(deleteFeedAccountMutation(), {
    confirmation: {
      title: t('feeds.removeLoginTitle'),
      message: t('feeds.removeLoginMessage', { site }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('feeds.loginRemoved'),
    onSuccess: onClose,
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('feeds.loginFor', { site })}
      subtitle={t('feeds.loginSubtitle')}
      leading={<IconTile {...SITE_TILES[target]} />}
      form={form}
      submitLabel={t('feeds.saveLogin')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ body: { ...values, target } }))}
      onClose={onClose}
    >
      {target === 'a' && (
        <TextField
          control={control}
          name="shelterId"
          kind="code"
          label={t('feeds.shelterId')}
          placeholder={t('feeds.shelterIdPlaceholder')}
        />
      )}
      <TextField
        control={control}
        name="username"
        label={t('feeds.username')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <PasswordField
        control={control}
        name="password"
        label={t('feeds.password')}
        hint={t('feeds.passwordHint')}
        autoComplete="off"
      />
      {target === 'b' && (
        <ListGroup>
          <SwitchField
            control={control}
            name="hasHeaderRow"
            label={t('feeds.hasHeaderRow')}
            hint={t('feeds.hasHeaderRowHint')}
          />
        </ListGroup>
      )}
      {(accountStatus === 'saved' || accountStatus === 'rejected') && (
        <Button
          label={t('feeds.removeLogin')}
          variant="danger"
          size="small"
          isBusy={removal.isSaving}
          onPress={() => removal.save({ query: { target } })}
        />
      )}
    </FormSheet>
  );
}
