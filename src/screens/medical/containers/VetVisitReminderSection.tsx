import { useState } from 'react';
import { z } from 'zod';
import { FormSheet } from '@/components/shared/FormSheet';
import { QueryBoundary, type QueryState } from '@/components/shared/QueryBoundary';
import { reminderValueSchema, toReminderValue } from '@/components/shared/reminders/reminder-form';
import { ReminderField } from '@/components/shared/reminders/ReminderField';
import { ReminderSection } from '@/components/shared/reminders/ReminderSection';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { usePermissions } from '@/hooks/usePermissions';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { saveVetVisitReminderMutation, type Reminder } from '@/services/api';

const reminderFormSchema = z.object({ reminder: reminderValueSchema });

interface ReminderSheetProps {
  vetVisitId: string;
  reminder: Reminder;
  onClose: () => void;
}

function ReminderSheet({ vetVisitId, reminder, onClose }: ReminderSheetProps) {
  const { user } = useSession();
  const form = useAppForm(reminderFormSchema, { reminder: toReminderValue(user.id, reminder) });
  const { save, isSaving } = useSave(saveVetVisitReminderMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('reminders.title')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path: { id: vetVisitId }, body: values.reminder }))}
      onClose={onClose}
    >
      <ReminderField control={form.control} name="reminder" />
    </FormSheet>
  );
}

interface VetVisitReminderSectionProps {
  vetVisitId: string;
  query: QueryState<Reminder>;
}

export function VetVisitReminderSection({ vetVisitId, query }: VetVisitReminderSectionProps) {
  const { canWrite } = usePermissions();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {(reminder) => (
        <>
          <ReminderSection
            reminder={reminder}
            onEdit={canWrite('calendar:write') ? () => setIsEditing(true) : undefined}
          />
          {isEditing && (
            <ReminderSheet vetVisitId={vetVisitId} reminder={reminder} onClose={() => setIsEditing(false)} />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
