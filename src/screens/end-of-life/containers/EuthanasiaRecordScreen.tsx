import { useState } from 'react';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import type { IconAction } from '@/components/shared/IconButton';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import { getEuthanasiaRecordOptions, type EuthanasiaRecord } from '@/services/api';
import { formatDrugUse } from '../drug-quantities';
import { EditEuthanasiaSheet } from './EditEuthanasiaSheet';

function RecordDetails({ record }: { record: EuthanasiaRecord }) {
  return (
    <ListGroup>
      <AnimalLinkRow animal={record.animal} />
      <DetailRow label={t('common.date')} value={formatDate(record.date, 'long')} />
      <DetailRow label={t('common.reason')} value={record.reason} />
      <DetailRow label={t('endOfLife.euthanasia.method')} value={record.method} />
      <DetailRow label={t('endOfLife.euthanasia.authorisedBy')} value={record.authorisedBy.name} />
      <DetailRow label={t('endOfLife.euthanasia.performedBy')} value={record.performedBy} />
      <DetailRow
        label={t('endOfLife.euthanasia.ownerRequested')}
        value={t(`labels.triState.${record.isOwnerRequested ? 'yes' : 'no'}`)}
      />
    </ListGroup>
  );
}

export function EuthanasiaRecordScreen() {
  const { recordId } = useRouteParams<'EuthanasiaRecord'>();
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('euthanasia:write');
  const [isEditing, setIsEditing] = useState(false);
  const query = useApiQuery(getEuthanasiaRecordOptions({ path: { id: recordId } }));
  const title = t('endOfLife.euthanasia.title');
  const editAction: IconAction = {
    icon: 'create-outline',
    label: t('endOfLife.euthanasia.edit'),
    onPress: () => setIsEditing(true),
  };

  function renderDrug(drugUse: EuthanasiaRecord['drugs'][number]) {
    return (
      <ListRow
        key={drugUse.id}
        title={drugUse.drug}
        subtitle={joinDetails(
          t('endOfLife.drugLog.bottleNumber', { number: drugUse.bottleNumber }),
          formatDrugUse(drugUse, drugUse.unit),
        )}
        leading={<IconTile icon="flask-outline" tone="neutral" size={44} />}
        onPress={() => navigation.navigate('DrugBottle', { bottleId: drugUse.bottleId })}
      />
    );
  }

  return (
    <QueryScreen title={title} query={query}>
      {(record) => (
        <ScreenScaffold
          title={title}
          actions={canEdit && !record.voidedAt ? [editAction] : []}
          footer={
            canEdit &&
            record.canRecordCremation && (
              <Button
                label={t('endOfLife.cremation.record')}
                variant="secondary"
                isFlexible
                onPress={() => navigation.navigate('NewCremation', { animalId: record.animal.id })}
              />
            )
          }
        >
          {record.voidedAt !== null && (
            <Banner
              tone="neutral"
              icon="close-circle-outline"
              title={t('endOfLife.voided')}
              message={record.voidReason ?? undefined}
            />
          )}
          <SplitColumns
            first={<RecordDetails record={record} />}
            second={
              <Section title={t('endOfLife.euthanasia.drugsUsed')}>
                <ListGroup>
                  {record.drugs.map(renderDrug)}
                  {record.drugs.length === 0 && (
                    <AppText color="textMuted" className="py-3.5">
                      {t('endOfLife.euthanasia.noDrugs')}
                    </AppText>
                  )}
                </ListGroup>
                <Button
                  label={t('endOfLife.euthanasia.openOutcome')}
                  variant="text"
                  size="small"
                  onPress={() => navigation.navigate('Outcome', { outcomeId: record.outcomeId })}
                />
              </Section>
            }
          />
          {isEditing && <EditEuthanasiaSheet record={record} onClose={() => setIsEditing(false)} />}
        </ScreenScaffold>
      )}
    </QueryScreen>
  );
}
