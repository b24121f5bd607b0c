import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListGroup } from '@/components/shared/ListGroup';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { SacRow } from '@/services/api';
import type { StaySelection } from '../report-filters';

const COLUMNS = ['young', 'adult', 'unknown', 'total'] as const;
/** The columns have a fixed share of the width, so their text cannot grow further. */
const MAX_FONT_SCALE = 1.4;

interface SacMatrixProps {
  measure: 'intakes' | 'outcomes';
  rows: SacRow[];
  onOpenStays: (selection: StaySelection) => void;
}

/** One half of the Shelter Animals Count table: categories by age group. */
export function SacMatrix({ measure, rows, onOpenStays }: SacMatrixProps) {
  // With large text a row's label takes a line of its own, above the figures.
  const { hasLargeText } = useLayout();
  const labelClass = hasLargeText ? 'w-full' : 'flex-1';
  const cellClass = hasLargeText ? 'w-1/4' : 'w-[15%]';

  function renderCell(row: SacRow, column: (typeof COLUMNS)[number]) {
    const amount = row[column];
    return (
      <Pressable
        key={column}
        role="button"
        aria-label={t('reports.sac.cellLabel', {
          category: t(`reports.sac.categories.${row.category}`),
          ageGroup: t(`reports.sac.columns.${column}`),
          amount,
        })}
        disabled={amount === 0}
        onPress={() =>
          onOpenStays({
            measure,
            sacCategory: row.category,
            ageGroup: column === 'total' ? undefined : column,
          })
        }
        className={`min-h-11 items-center justify-center active:opacity-60 ${cellClass}`}
      >
        <AppText
          color={amount === 0 ? 'textMuted' : 'primary'}
          weight={amount === 0 ? 'regular' : 'bold'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatNumber(amount)}
        </AppText>
      </Pressable>
    );
  }

  return (
    <ListGroup>
      <View className="flex-row flex-wrap items-end pb-2 pt-3">
        <AppText role="heading" variant="heading" className={labelClass}>
          {t(`reports.${measure}`)}
        </AppText>
        {COLUMNS.map((column) => (
          <AppText
            key={column}
            variant="badge"
            color="textMuted"
            maxFontSizeMultiplier={hasLargeText ? MAX_FONT_SCALE : 1}
            className={`text-center ${cellClass}`}
          >
            {t(`reports.sac.columns.${column}`)}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.category} className="flex-row flex-wrap items-center">
          <AppText variant="label" weight="regular" className={`py-1 ${labelClass}`}>
            {t(`reports.sac.categories.${row.category}`)}
          </AppText>
          {COLUMNS.map((column) => renderCell(row, column))}
        </View>
      ))}
    </ListGroup>
  );
}
