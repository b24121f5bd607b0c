import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { t } from '@/i18n';
import { getMonthStart } from '@/lib/date-ranges';
import { formatDate } from '@/lib/format';

const LISTED_MONTH_COUNT = 300;

interface MonthStepperProps {
  /** The first day of the selected month. */
  value: string;
  /** The first day of the latest month that can be selected. */
  maxValue: string;
  onChange: (monthStart: string) => void;
}

export function MonthStepper({ value, maxValue, onChange }: MonthStepperProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card isPadded={false} className="max-w-[420px] flex-row items-center p-1">
      <IconButton
        icon="chevron-back"
        label={t('reports.sac.previousMonth')}
        onPress={() => onChange(getMonthStart(value, -1))}
      />
      <Button
        label={formatDate(value, 'monthYear')}
        icon="calendar-outline"
        variant="text"
        size="small"
        isFlexible
        onPress={() => setIsSheetOpen(true)}
      />
      <View className="w-11">
        {value < maxValue && (
          <IconButton
            icon="chevron-forward"
            label={t('reports.sac.nextMonth')}
            onPress={() => onChange(getMonthStart(value, 1))}
          />
        )}
      </View>
      {isSheetOpen && (
        <OptionSheet
          title={t('reports.sac.chooseMonth')}
          options={Array.from({ length: LISTED_MONTH_COUNT }, (_, index) =>
            getMonthStart(maxValue, -index),
          ).map((monthStart) => ({
            value: monthStart,
            label: formatDate(monthStart, 'monthYear'),
          }))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
