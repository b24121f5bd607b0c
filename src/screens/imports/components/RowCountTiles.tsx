import { Grid } from '@/components/shared/Grid';
import { StatTile } from '@/components/shared/StatTile';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { ImportSummary } from '@/services/api';

interface RowCountTilesProps {
  counts: Pick<ImportSummary, 'importedRowCount' | 'duplicateRowCount' | 'rejectedRowCount'>;
  importedLabel: string;
}

export function RowCountTiles({ counts, importedLabel }: RowCountTilesProps) {
  return (
    <Grid columnCount={3}>
      <StatTile label={importedLabel} value={formatNumber(counts.importedRowCount)} valueColor="success" />
      <StatTile label={t('imports.preview.duplicates')} value={formatNumber(counts.duplicateRowCount)} />
      <StatTile
        label={t('imports.preview.rejected')}
        value={formatNumber(counts.rejectedRowCount)}
        valueColor={counts.rejectedRowCount > 0 ? 'danger' : 'text'}
      />
    </Grid>
  );
}
