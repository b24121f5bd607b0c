import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An IconTile, Avatar or AnimalPhoto. */
  leading?: ReactNode;
  /** A Badge or a value. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** Like `trailing`, but on a phone or tablet it moves below a long title, which then has the full width. */
  badge?: ReactNode;
  /** A separate control at the end of the row, outside its pressable area. With large text a wide one moves below. */
  control?: ReactNode;
  onPress?: () => void;
  /** Further content below the subtitle. */
  children?: ReactNode;
}

const MAX_SHORT_TITLE_LENGTH = 24;

/** One row of a ListGroup. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  badge,
  control,
  onPress,
  children,
}: ListRowProps) {
  const { isDesktop, hasLargeText } = useLayout();
  const isBadgeBelowTitle = !isDesktop && title.length > MAX_SHORT_TITLE_LENGTH;
  const chevron = onPress && !control && <Icon name="chevron-forward" size={18} />;
  const contentClass = clsx(
    'min-h-14 flex-row items-center gap-3 py-3',
    // Without `shrink`: Yoga never wraps a row whose only flexible child both grows and shrinks.
    hasLargeText ? 'w-2/3 grow' : 'flex-1',
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={hasLargeText ? undefined : 2}>
          {title}
        </AppText>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            {subtitle ? (
              <AppText variant="caption" color="textMuted" numberOfLines={hasLargeText ? undefined : 3}>
                {subtitle}
              </AppText>
            ) : null}
            {children}
            {hasLargeText && (badge || trailing) ? (
              <View className="mt-1 items-start">{badge || trailing}</View>
            ) : null}
          </View>
          {isBadgeBelowTitle && !hasLargeText && badge}
        </View>
      </View>
      {!hasLargeText && (badge ? !isBadgeBelowTitle && badge : (trailing ?? chevron))}
    </>
  );
  return (
    <View className={clsx('flex-row items-center justify-end gap-x-2', hasLargeText && 'flex-wrap')}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={clsx(contentClass, 'rounded-field active:opacity-60 web:-mx-2 web:px-2')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClass}>{content}</View>
      )}
      {control ? (
        <View className={clsx('max-w-full flex-row items-center gap-2', hasLargeText && 'py-2')}>
          {control}
        </View>
      ) : null}
    </View>
  );
}
