import { useState } from 'react';
import { z } from 'zod';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema } from '@/lib/form-schemas';
import { addTeamMemberPhoneMutation, type TeamMember } from '@/services/api';
import { Avatar } from '../Avatar';
import { Banner } from '../Banner';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';

const phoneFormSchema = z.object({ phone: requiredTextSchema });

function AddPhoneSheet({ member, onClose }: { member: TeamMember; onClose: () => void }) {
  const form = useAppForm(phoneFormSchema, { phone: '' });
  const { save, isSaving } = useSave(addTeamMemberPhoneMutation(), {
    form,
    successMessage: t('reminders.phoneSaved'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('reminders.addPhoneTitle', { name: member.name })}
      leading={<Avatar name={member.name} />}
      form={form}
      submitLabel={t('reminders.savePhone')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ path: { id: member.id }, body }))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('reminders.phone')}
        hint={t('reminders.phoneHint')}
      />
    </FormSheet>
  );
}

export function MissingPhoneBanner({ member }: { member: TeamMember }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        icon="call-outline"
        title={t('reminders.missingPhone', { name: member.name })}
        action={{ label: t('reminders.addPhone'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <AddPhoneSheet member={member} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
