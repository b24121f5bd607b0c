import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { RingChart } from '@/components/shared/charts/RingChart';
import { IconTile } from '@/components/shared/IconTile';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { ImportStatus, ImportSummary } from '@/services/api';

interface ImportProgressCardProps {
  record: ImportSummary;
  status: Exclude<ImportStatus, 'preview'>;
}

export function ImportProgressCard({ record, status }: ImportProgressCardProps) {
  const fraction =
    (record.importedRowCount + record.duplicateRowCount + record.rejectedRowCount) / record.rowCount;
  return (
    <Card isPadded={false} className="items-center gap-4 p-6">
      {status === 'completed' ? (
        <IconTile icon="checkmark-done" size={80} />
      ) : (
        <RingChart
          fraction={fraction}
          label={formatNumber(fraction, { style: 'percent' })}
          size={124}
          color={status === 'failed' ? 'accent' : 'primary'}
        />
      )}
      <View aria-live="polite" className="gap-1">
        <AppText variant="figure" className="text-center">
          {t(`imports.progress.${status}.title`)}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {t(`imports.progress.${status}.message`)}
        </AppText>
      </View>
    </Card>
  );
}
