import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { ImportDetail } from '@/services/api';
import { IntakeOnlyBanner } from './IntakeOnlyBanner';
import { IssueList } from './IssueList';
import { RowCountTiles } from './RowCountTiles';

export function PreviewStep({ record }: { record: ImportDetail }) {
  const { mapping, preview } = record;
  const isAnimalFile = mapping.recordType === 'animals';
  const footnotes = [
    preview.duplicateRowCount > 0 && t('imports.preview.duplicateNote'),
    mapping.recordType !== 'people' && t('imports.preview.historyNote'),
  ].filter(Boolean);
  return (
    <>
      {preview.importedRowCount === 0 && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          title={t('imports.preview.nothingNewTitle')}
          message={t('imports.preview.nothingNewMessage')}
        />
      )}
      <IntakeOnlyBanner record={record} />
      <RowCountTiles counts={preview} importedLabel={t('imports.preview.toImport')} />
      <ListGroup>
        {isAnimalFile && (
          <DetailRow label={t('imports.preview.newAnimals')} value={formatNumber(preview.newAnimalCount)} />
        )}
        {isAnimalFile && (
          <DetailRow label={t('imports.preview.openStays')} value={formatNumber(preview.openStayCount)} />
        )}
        <DetailRow label={t('imports.preview.newPeople')} value={formatNumber(preview.newPersonCount)} />
      </ListGroup>
      {footnotes.length > 0 && (
        <AppText variant="caption" color="textMuted" className="-mt-1.5">
          {footnotes.join(' ')}
        </AppText>
      )}
      <IssueList title={t('imports.preview.rejections')} tone="danger" issues={preview.rejections}>
        <AppText variant="caption" color="textMuted">
          {t('imports.preview.rejectedNote')}
        </AppText>
      </IssueList>
      <IssueList title={t('imports.preview.notes')} tone="warning" issues={preview.notes} />
    </>
  );
}
