import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ReminderSection } from '@/components/shared/reminders/ReminderSection';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  deleteEventMutation,
  getEventOptions,
  updateEventMutation,
  type CalendarEvent,
} from '@/services/api';
import { EventCard } from '../components/EventCard';

function toStatusChange({ id, updatedAt }: CalendarEvent, status: CalendarEvent['status']) {
  return { path: { id }, body: { updatedAt, status } };
}

function EventDetail({ event }: { event: CalendarEvent }) {
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('calendar:write');
  const restoration = useSave(updateEventMutation(), { successMessage: t('calendar.eventRestored') });
  const cancellation = useSave(updateEventMutation(), {
    successMessage: t('calendar.eventCancelled'),
    onUndo: (cancelledEvent) => restoration.save(toStatusChange(cancelledEvent, 'planned')),
  });
  const deletion = useSave(deleteEventMutation(), {
    confirmation: {
      title: t('calendar.deleteTitle'),
      message: t('calendar.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('calendar.eventDeleted'),
    onSuccess: () => navigation.goBack(),
  });

  const isCancelled = event.status === 'cancelled';
  const openEditor = () => navigation.navigate('EditEvent', { eventId: event.id });

  const footer = isCancelled ? (
    <Button
      label={t('calendar.restoreEvent')}
      isFlexible
      isBusy={restoration.isSaving}
      onPress={() => restoration.save(toStatusChange(event, 'planned'))}
    />
  ) : (
    <>
      <Button
        label={t('calendar.cancelEvent')}
        variant="neutral"
        isFlexible
        isBusy={cancellation.isSaving}
        onPress={() => cancellation.save(toStatusChange(event, 'cancelled'))}
      />
      <Button label={t('calendar.editEvent')} isFlexible onPress={openEditor} />
    </>
  );

  return (
    <ScreenScaffold
      title={t('calendar.event')}
      actions={
        canEdit
          ? [
              {
                icon: 'trash-outline',
                label: t('calendar.deleteEvent'),
                isBusy: deletion.isSaving,
                onPress: () => deletion.save({ path: { id: event.id } }),
              },
            ]
          : []
      }
      footer={canEdit && footer}
    >
      {isCancelled && (
        <Banner
          tone="neutral"
          icon="close-circle-outline"
          title={t('calendar.cancelledTitle')}
          message={t('calendar.cancelledMessage')}
        />
      )}
      <SplitColumns
        first={<EventCard event={event} />}
        second={
          <ReminderSection reminder={event} onEdit={canEdit && !isCancelled ? openEditor : undefined} />
        }
      />
    </ScreenScaffold>
  );
}

export function EventScreen() {
  const { eventId } = useRouteParams<'Event'>();
  const query = useApiQuery(getEventOptions({ path: { id: eventId } }));
  return (
    <QueryScreen title={t('calendar.event')} query={query}>
      {(event) => <EventDetail event={event} />}
    </QueryScreen>
  );
}
