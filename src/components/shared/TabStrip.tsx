import clsx from 'clsx';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { scrollToOffset } from '@/services/device/motion';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { TabsProps } from './SegmentedControl';

/** Keeps the previous tabs partly visible, which shows that the strip scrolls. */
const SELECTED_TAB_OFFSET = 130;
const TAB_PADDING = 11;

/** Underlined tabs in a screen's content. On a phone they scroll to the edges of the screen. */
export function TabStrip<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  const { gutter, isWide } = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasHiddenTabs = scrollOffset + viewportWidth < contentWidth - gutter / 2;

  function scrollToTab(tab: Value) {
    void scrollToOffset(scrollViewRef.current, {
      x: Math.max(0, (tabOffsets.current.get(tab) ?? 0) - SELECTED_TAB_OFFSET),
    });
  }

  return (
    <View className="border-b border-border" style={{ marginHorizontal: isWide ? 0 : -gutter }}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
      >
        <View
          role="tablist"
          className="flex-row"
          style={{ paddingHorizontal: isWide ? 0 : gutter - TAB_PADDING }}
        >
          {options.map((option) => (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              onLayout={({ nativeEvent }) => {
                tabOffsets.current.set(option.value, nativeEvent.layout.x);
                if (option.value === value) scrollToTab(value);
              }}
              onPress={() => {
                scrollToTab(option.value);
                onChange(option.value);
              }}
              className="active:opacity-60"
              style={{ paddingHorizontal: TAB_PADDING }}
            >
              <View
                className={clsx(
                  'min-h-11 justify-center border-b-[3px]',
                  option.value === value ? 'border-primary' : 'border-transparent',
                )}
              >
                <AppText weight="semibold" color={option.value === value ? 'primary' : 'textMuted'}>
                  {option.label}
                </AppText>
              </View>
            </Pressable>
          ))}
        </View>
      </ScrollView>
      {hasHiddenTabs && (
        <Pressable
          role="button"
          aria-label={t('animals.moreTabs')}
          hitSlop={{ left: 20 }}
          onPress={() =>
            scrollToOffset(scrollViewRef.current, { x: scrollOffset + viewportWidth - SELECTED_TAB_OFFSET })
          }
          className="absolute bottom-[3px] right-0 top-0 w-6 items-center justify-center bg-background active:opacity-60"
        >
          <Icon name="chevron-forward" size={16} />
        </Pressable>
      )}
    </View>
  );
}
