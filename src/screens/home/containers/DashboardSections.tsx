import { CalendarEntryRow } from '@/components/shared/calendar/CalendarEntryRow';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { NotificationRow } from '@/components/shared/notifications/NotificationRow';
import { Section } from '@/components/shared/Section';
import { TaskRow } from '@/components/shared/tasks/TaskRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import type { Dashboard } from '@/services/api';

export function TodaysTasksSection({ tasks: { items, dueCount, scope } }: Pick<Dashboard, 'tasks'>) {
  const navigation = useAppNavigation();
  return (
    <Section
      title={t('home.todaysTasks')}
      action={{
        label: dueCount > items.length ? t('home.seeAllTasks', { count: dueCount }) : t('common.seeAll'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Tasks', params: { view: scope } }),
      }}
    >
      <ListGroup>
        {items.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {items.length === 0 && (
          <ListRow
            title={t('home.noTasksTitle')}
            subtitle={t('home.noTasksMessage')}
            leading={<IconTile icon="checkmark-done" />}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function AttentionSection({ alerts, figures }: Pick<Dashboard, 'alerts' | 'figures'>) {
  const navigation = useAppNavigation();
  const { hasPermission } = usePermissions();
  const { pendingOutcomeCount = 0, unpaidInvoiceCount = 0, openCallCount = 0 } = figures;
  const hasPendingOutcomes = pendingOutcomeCount > 0 && hasPermission('placements:write');
  if (alerts.length === 0 && !hasPendingOutcomes && unpaidInvoiceCount === 0 && openCallCount === 0)
    return null;

  return (
    <Section title={t('home.needsAttention')}>
      <ListGroup>
        {openCallCount > 0 && (
          <ListRow
            title={t('home.figures.openCallCount', { count: openCallCount })}
            subtitle={t('home.openCallsMessage')}
            leading={<IconTile icon="shield-outline" tone="info" />}
            onPress={() => navigation.navigate('Officer')}
          />
        )}
        {alerts.map((alert) => (
          <NotificationRow key={alert.id} notification={alert} />
        ))}
        {hasPendingOutcomes && (
          <ListRow
            title={t('home.pendingOutcomes', { count: pendingOutcomeCount })}
            subtitle={t('home.pendingOutcomesMessage')}
            leading={<IconTile icon="create-outline" tone="info" />}
            onPress={() => navigation.navigate('Outcomes', { view: 'pending' })}
          />
        )}
        {unpaidInvoiceCount > 0 && (
          <ListRow
            title={t('home.unpaidInvoices', { count: unpaidInvoiceCount })}
            subtitle={t('home.unpaidInvoicesMessage')}
            leading={<IconTile icon="wallet-outline" />}
            onPress={() => navigation.navigate('Accounting')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function AgendaSection({ agenda }: Pick<Dashboard, 'agenda'>) {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  return (
    <Section
      title={t('home.agenda')}
      action={{ label: t('home.openCalendar'), onPress: () => navigation.navigate('Calendar') }}
    >
      <ListGroup>
        {agenda.map((entry) => (
          <CalendarEntryRow key={entry.id} entry={entry} onPress={() => openRecord(entry.link)} />
        ))}
        {agenda.length === 0 && (
          <ListRow
            title={t('home.noAgendaTitle')}
            subtitle={t('home.noAgendaMessage')}
            leading={<IconTile icon="calendar-outline" tone="tertiary" />}
          />
        )}
      </ListGroup>
    </Section>
  );
}
