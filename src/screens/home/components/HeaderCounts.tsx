import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { useLayout } from '@/hooks/useLayout';
import type { Tone } from '@/theme/colors';

/** The longest value that fits a phone's tile at full size. A browser ignores `adjustsFontSizeToFit`. */
const MAX_FIGURE_LENGTH = 7;

export interface HeaderCount {
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** Tiles set into the brand header, or cards on the page of a desktop. */
export function HeaderCounts({ counts }: { counts: HeaderCount[] }) {
  const { isDesktop } = useLayout();
  return (
    <View className={clsx('flex-row', isDesktop ? 'gap-4' : 'gap-2')}>
      {counts.map(({ label, value = '–', icon, tone, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={`${label}: ${value}`}
          onPress={() => onPress()}
          className={clsx(
            'shrink grow basis-[28%] flex-row gap-3.5 active:opacity-70',
            isDesktop
              ? 'items-center rounded-card border border-border bg-surface p-4'
              : 'rounded-field bg-header-inset py-2.5 pl-3 pr-1',
          )}
        >
          {isDesktop && <IconTile icon={icon} tone={tone} size={48} />}
          <View className="flex-1">
            <AppText
              variant={isDesktop || value.length <= MAX_FIGURE_LENGTH ? 'figure' : 'rowTitle'}
              color={isDesktop ? 'text' : 'onHeader'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {value}
            </AppText>
            <AppText
              variant="caption"
              color={isDesktop ? 'textMuted' : 'onHeaderMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
