import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import type { Option } from '@/lib/options';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';

export interface TabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between up to four views, as a screen's `headerContent`. */
export function SegmentedControl<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  const { hasLargeText } = useLayout();
  return (
    <View
      role="tablist"
      className={clsx('flex-row rounded-field bg-header-inset p-[3px]', hasLargeText && 'flex-wrap')}
    >
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={clsx(
            'min-h-11 shrink grow items-center justify-center rounded-[11px] px-2 active:opacity-70',
            option.value === value ? 'bg-header-selection' : 'bg-header-inset',
          )}
        >
          <AppText
            weight="semibold"
            color={option.value === value ? 'success' : 'onHeader'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
