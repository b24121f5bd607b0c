import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import { formatNumber } from '@/lib/format';
import type { ColorName } from '@/theme/colors';
import { AppText } from '../AppText';

const MIN_BAR_HEIGHT = 2;
/** Larger labels of neighbouring bars would run together. */
const MAX_FONT_SCALE = 1.5;
const GROUP_CLASS = 'min-w-11 grow items-center justify-end gap-1 px-0.5';

interface BarSeries {
  label: string;
  color: ColorName;
}

export interface BarGroup {
  key: string;
  /** The short axis label. */
  label: string;
  /** The full name of the group for screen readers. Defaults to `label`. */
  accessibilityLabel?: string;
  /** One non-negative value per series. */
  values: number[];
}

interface BarChartProps {
  series: BarSeries[];
  groups: BarGroup[];
  formatValue?: (value: number) => string;
  maxBarHeight?: number;
  onPressGroup?: (group: BarGroup) => void;
}

/** Grouped vertical bars with their values. Groups that do not fit scroll, starting at the last one. */
export function BarChart({
  series,
  groups,
  formatValue = formatNumber,
  maxBarHeight = 124,
  onPressGroup,
}: BarChartProps) {
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);
  const maxValue = Math.max(Number.MIN_VALUE, ...groups.flatMap((group) => group.values));
  const barWidth = series.length === 1 ? 28 : 18;

  function renderGroup(group: BarGroup) {
    const bars = series.map((entry, index) => ({ ...entry, value: group.values[index] ?? 0 }));
    const description = [
      group.accessibilityLabel ?? group.label,
      ...bars.map(({ label, value }) => `${label} ${formatValue(value)}`),
    ].join(', ');
    const content = (
      <>
        <View className="flex-row items-end gap-[3px]">
          {bars.map(({ label, color, value }) => (
            <View key={label} className="items-center">
              <AppText
                variant="badge"
                weight="regular"
                color="textMuted"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatValue(value)}
              </AppText>
              <View
                className="rounded-b-sm rounded-t-md"
                style={{
                  width: barWidth,
                  height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * maxBarHeight),
                  backgroundColor: value > 0 ? colors[color] : colors.border,
                }}
              />
            </View>
          ))}
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {group.label}
        </AppText>
      </>
    );

    return onPressGroup ? (
      <Pressable
        key={group.key}
        role="button"
        aria-label={description}
        onPress={() => onPressGroup(group)}
        className={`${GROUP_CLASS} active:opacity-60`}
      >
        {content}
      </Pressable>
    ) : (
      <View key={group.key} accessible role="img" aria-label={description} className={GROUP_CLASS}>
        {content}
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      // Without pressable groups, keyboard users need the scroll view itself to take focus.
      tabIndex={onPressGroup ? undefined : 0}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ flexGrow: 1, paddingTop: 4 }}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {groups.map(renderGroup)}
    </ScrollView>
  );
}
