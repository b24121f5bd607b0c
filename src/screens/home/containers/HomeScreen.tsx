import { Card } from '@/components/shared/Card';
import { Grid } from '@/components/shared/Grid';
import { createInboxAction } from '@/components/shared/icon-actions';
import type { IconAction } from '@/components/shared/IconButton';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { getDashboardOptions, type Dashboard } from '@/services/api';
import { HeaderCounts } from '../components/HeaderCounts';
import { CompactModuleTile } from '../components/ModuleTiles';
import { QuickActions } from '../components/QuickActions';
import { RoundsCard } from '../components/RoundsCard';
import { useHeaderCounts } from '../useHeaderCounts';
import { useMainAction } from '../useMainAction';
import { useModules } from '../useModules';
import { AgendaSection, AttentionSection, TodaysTasksSection } from './DashboardSections';
import { SetupSection } from './SetupSection';

const REFRESH_INTERVAL_MS = 30_000;

function getGreeting(time: string): string {
  if (time < '12:00') return t('home.greetings.morning');
  return t(time < '18:00' ? 'home.greetings.afternoon' : 'home.greetings.evening');
}

function ModulesSection() {
  const modules = useModules();
  return (
    <Section title={t('home.modules')}>
      <Card isPadded={false} className="px-2 py-3">
        <Grid columnCount={4}>
          {modules.map((tileProps) => (
            <CompactModuleTile key={tileProps.destination.route} {...tileProps} />
          ))}
        </Grid>
      </Card>
    </Section>
  );
}

function DashboardColumns({ dashboard }: { dashboard: Dashboard }) {
  const { setup = [], rounds, tasks, alerts, figures, agenda } = dashboard;
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const { isWide } = useLayout();
  return (
    <SplitColumns
      first={
        <>
          {setup.length > 0 && canWrite('organisation:configure') && <SetupSection items={setup} />}
          {rounds && (
            <RoundsCard
              rounds={rounds}
              canRecord={canWrite('care:write')}
              onOpen={() => navigation.navigate('Rounds')}
              onOpenDoses={() => navigation.navigate('Rounds', { filter: 'doses' })}
            />
          )}
          <TodaysTasksSection tasks={tasks} />
          {isWide && <AgendaSection agenda={agenda} />}
        </>
      }
      second={
        <>
          <AttentionSection alerts={alerts} figures={figures} />
          {!isWide && <AgendaSection agenda={agenda} />}
          <ModulesSection />
        </>
      }
    />
  );
}

export function HomeScreen() {
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const mainAction = useMainAction();
  const { getToday, getCurrentTime } = useFormat();
  const query = useApiQuery({ ...getDashboardOptions(), refetchInterval: REFRESH_INTERVAL_MS });
  const counts = useHeaderCounts(query.data);

  const scanAction: IconAction = {
    icon: 'scan-outline',
    label: t('home.scan'),
    onPress: () => navigation.navigate('Scanner'),
  };
  const inboxAction = createInboxAction(query.data?.unreadCount ?? 0, () =>
    navigation.navigate('Notifications'),
  );

  // On a desktop, search and the inbox are in the top bar.
  const headerProps = isDesktop
    ? { actions: [scanAction], primaryAction: mainAction }
    : { actions: [scanAction, inboxAction], headerContent: <HeaderCounts counts={counts} /> };

  return (
    <ScreenScaffold
      overline={formatDate(getToday(), 'weekday')}
      title={getGreeting(getCurrentTime())}
      {...headerProps}
    >
      {isDesktop ? (
        <HeaderCounts counts={counts} />
      ) : (
        <QuickActions mainAction={mainAction} onSearch={() => navigation.navigate('Search')} />
      )}
      <QueryBoundary query={query}>{(dashboard) => <DashboardColumns dashboard={dashboard} />}</QueryBoundary>
    </ScreenScaffold>
  );
}
