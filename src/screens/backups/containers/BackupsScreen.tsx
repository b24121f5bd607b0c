import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { DetailSkeleton } from '@/components/shared/Skeleton';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import { getBackupStatusOptions } from '@/services/api';
import { BackupHistory } from '../components/BackupHistory';
import { BackupSummaryCard } from '../components/BackupSummaryCard';

export function BackupsScreen() {
  const navigation = useAppNavigation();
  const query = useApiQuery(getBackupStatusOptions());

  return (
    <ScreenScaffold title={t('backups.title')}>
      <SplitColumns
        first={
          <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
            {(status) => (
              <>
                <BackupSummaryCard status={status} />
                <BackupHistory runs={status.recentRuns} />
              </>
            )}
          </QueryBoundary>
        }
        second={
          <Section title={t('backups.howItWorks')}>
            <ListGroup>
              <ListRow
                title={t('backups.contentsTitle')}
                subtitle={t('backups.contentsMessage')}
                leading={<IconTile icon="moon-outline" tone="tertiary" />}
              />
              <ListRow
                title={t('backups.checkedTitle')}
                subtitle={t('backups.checkedMessage')}
                leading={<IconTile icon="checkmark-done-outline" />}
              />
              <ListRow
                title={t('backups.restoreTitle')}
                subtitle={t('backups.restoreMessage')}
                leading={<IconTile icon="arrow-undo-outline" tone="warning" />}
              />
              <ListRow
                title={t('backups.exportTitle')}
                subtitle={t('backups.exportMessage')}
                leading={<IconTile icon="download-outline" tone="info" />}
                onPress={() => navigation.navigate('Export')}
              />
            </ListGroup>
          </Section>
        }
      />
    </ScreenScaffold>
  );
}
