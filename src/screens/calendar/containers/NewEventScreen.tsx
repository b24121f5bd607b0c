import { z } from 'zod';
import { FormScreen } from '@/components/shared/FormScreen';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createEventMutation } from '@/services/api';
import { EventFields } from '../components/EventFields';
import { createEventFormValues, eventFormSchema, toEventPeriod } from '../event-form';

export function NewEventScreen() {
  const params = useRouteParams<'NewEvent'>();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { user } = useSession();
  const date = z.iso.date().catch(format.getToday()).parse(params?.date);
  const form = useAppForm(eventFormSchema, createEventFormValues(format, user.id, date));
  const { save, isSaving } = useSave(createEventMutation(), {
    form,
    successMessage: ({ title }) => t('calendar.eventAdded', { title }),
    onSuccess: (event) => navigation.replace('Event', { eventId: event.id }),
  });

  return (
    <FormScreen
      title={t('calendar.newEvent')}
      form={form}
      submitLabel={t('calendar.saveEvent')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => {
        const { title, location, notes, reminder } = values;
        return save({ body: { title, location, notes, ...reminder, ...toEventPeriod(format, values) } });
      })}
    >
      <EventFields form={form} />
    </FormScreen>
  );
}
