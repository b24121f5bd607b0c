import { Pressable, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { formatNumber } from '@/lib/format';
import type { ColorName } from '@/theme/colors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';

/** An upper bound on the width of a digit, so that every row reserves the same space for its value. */
const VALUE_CHARACTER_WIDTH = 9;

interface BreakdownRow {
  key: string;
  label: string;
  value: number;
  /** Overrides the chart's `color`. */
  color?: ColorName;
  onPress?: () => void;
}

interface BreakdownBarsProps {
  rows: BreakdownRow[];
  color?: ColorName;
  formatValue?: (value: number) => string;
}

/** Horizontal bars, scaled to the largest value. */
export function BreakdownBars({ rows, color = 'primary', formatValue = formatNumber }: BreakdownBarsProps) {
  const { hasLargeText } = useLayout();
  const maxValue = Math.max(0, ...rows.map((row) => row.value));
  const valueWidth = Math.max(0, ...rows.map((row) => formatValue(row.value).length)) * VALUE_CHARACTER_WIDTH;

  function renderRow({ key, label, value, color: rowColor, onPress }: BreakdownRow) {
    const bar = <ProgressBar value={value} total={maxValue} color={rowColor ?? color} />;
    const labelText = (
      <AppText variant="label" weight="regular" className={hasLargeText ? 'max-w-full' : 'w-[36%]'}>
        {label}
      </AppText>
    );
    const content = hasLargeText ? (
      <View className="flex-1 gap-1 py-2">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          {labelText}
          <AppText variant="label">{formatValue(value)}</AppText>
        </View>
        {bar}
      </View>
    ) : (
      <>
        {labelText}
        <View className="flex-1">{bar}</View>
        <AppText variant="label" className="text-right" style={{ minWidth: valueWidth }}>
          {formatValue(value)}
        </AppText>
      </>
    );
    return onPress ? (
      <Pressable
        key={key}
        role="button"
        aria-label={`${label}, ${formatValue(value)}`}
        onPress={() => onPress()}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        {content}
        <Icon name="chevron-forward" size={14} />
      </Pressable>
    ) : (
      <View key={key} accessible className="min-h-8 flex-row items-center gap-2">
        {content}
      </View>
    );
  }

  return <View>{rows.map(renderRow)}</View>;
}
