import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getEventOptions, updateEventMutation, type CalendarEvent } from '@/services/api';
import { EventFields } from '../components/EventFields';
import { eventFormSchema, toEventFormValues, toEventPeriod } from '../event-form';

function EditEventForm({ event }: { event: CalendarEvent }) {
  const format = useFormat();
  const { user } = useSession();
  const form = useRecordForm(eventFormSchema, event, (record) => toEventFormValues(format, user.id, record));
  const { save, isSaving } = useSaveAndGoBack(updateEventMutation(), { form });

  return (
    <FormScreen
      title={t('calendar.editEvent')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => {
        const { date, startTime, endDate, endTime, reminder, ...changes } = form.getChanges(values);
        const isMoved = [date, startTime, endDate, endTime].some((value) => value !== undefined);
        return save({
          path: { id: event.id },
          body: { ...changes, ...reminder, ...(isMoved && toEventPeriod(format, values)) },
        });
      })}
    >
      <EventFields form={form} />
    </FormScreen>
  );
}

export function EditEventScreen() {
  const { eventId } = useRouteParams<'EditEvent'>();
  const query = useApiQuery(getEventOptions({ path: { id: eventId } }));
  return (
    <QueryScreen title={t('calendar.editEvent')} query={query}>
      {(event) => <EditEventForm event={event} />}
    </QueryScreen>
  );
}
