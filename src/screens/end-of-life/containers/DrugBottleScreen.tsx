import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { getDrugBottleOptions, listDrugLogEntriesInfiniteOptions } from '@/services/api';
import { BottleCard } from '../components/BottleCard';
import { DrugLogEntryRow } from '../components/DrugLogEntryRow';
import { useDrugLogExport } from '../useDrugLogExport';

export function DrugBottleScreen() {
  const { bottleId } = useRouteParams<'DrugBottle'>();
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const bottleQuery = useApiQuery(getDrugBottleOptions({ path: { id: bottleId } }));
  const entriesQuery = usePagedQuery(listDrugLogEntriesInfiniteOptions({ path: { id: bottleId } }));
  const exportAction = useDrugLogExport(bottleQuery.data);

  return (
    <QueryScreen title={t('endOfLife.drugLog.bottle')} query={bottleQuery}>
      {(bottle) => (
        <ScreenScaffold
          title={t('endOfLife.drugLog.bottleNumber', { number: bottle.number })}
          actions={[exportAction]}
          footer={
            canWrite('euthanasia:write') && (
              <Button
                label={t('endOfLife.drugLog.addEntry')}
                isFlexible
                onPress={() => navigation.navigate('NewDrugLogEntry', { bottleId })}
              />
            )
          }
        >
          <SplitColumns
            first={
              <>
                <BottleCard bottle={bottle} />
                <ListGroup>
                  <DetailRow label={t('endOfLife.drugLog.supplier')} value={bottle.supplier} />
                  <DetailRow
                    label={t('endOfLife.drugLog.expiryDate')}
                    value={bottle.expiryDate && formatDate(bottle.expiryDate)}
                  />
                </ListGroup>
              </>
            }
            second={
              <Section title={t('endOfLife.drugLog.entries')}>
                <PagedGroup
                  query={entriesQuery}
                  renderItem={(entry) => <DrugLogEntryRow entry={entry} unit={bottle.unit} />}
                  emptyState={null}
                />
              </Section>
            }
          />
        </ScreenScaffold>
      )}
    </QueryScreen>
  );
}
