import { useState } from 'react';
import { Chip } from '@/components/shared/Chip';
import { DateRangeSheet } from '@/components/shared/DateRangeSheet';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDateRange, getPresetRange } from '@/lib/date-ranges';
import { formatDate } from '@/lib/format';
import type { AccountingTabProps } from '../accounting-view';

/** Sets the date filter of `view`. While one is set, pressing the chip removes it. */
export function PeriodChip({
  view: { startDate, endDate, ...undatedView },
  onChangeView,
}: Pick<AccountingTabProps, 'view' | 'onChangeView'>) {
  const { getToday } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (endDate) {
    return (
      <Chip
        role="checkbox"
        icon="close"
        label={
          startDate
            ? formatDateRange({ startDate, endDate })
            : t('accounting.untilDate', { date: formatDate(endDate) })
        }
        isSelected
        onPress={() => onChangeView(undatedView)}
      />
    );
  }

  return (
    <>
      <Chip
        role="button"
        label={t('accounting.allDates')}
        isSelected={false}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          value={getPresetRange('thisMonth', getToday())}
          onSelect={(range) => onChangeView({ ...undatedView, ...range })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
