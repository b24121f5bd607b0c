import { View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { formatDateRange } from '@/lib/date-ranges';
import type { AccountingTabProps } from '../accounting-view';

/** Shows the period of the overview figure that opened the list. Pressing it removes that filter. */
export function PeriodChip({
  view: { startDate, endDate, ...undatedView },
  onChangeView,
}: Pick<AccountingTabProps, 'view' | 'onChangeView'>) {
  if (!startDate || !endDate) return null;
  return (
    <View className="max-w-full flex-row">
      <Chip
        role="checkbox"
        icon="close"
        label={formatDateRange({ startDate, endDate })}
        isSelected
        onPress={() => onChangeView(undatedView)}
      />
    </View>
  );
}
