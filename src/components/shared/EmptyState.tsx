import { Image } from 'expo-image';
import { createContext, use, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import type { Tone } from '@/theme/colors';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ILLUSTRATIONS, type IllustrationName } from './illustrations';

/** Tells the screen the label of the action that its illustrated EmptyState offers. */
export const EmptyActionContext = createContext<((label: string | undefined) => void) | null>(null);

interface EmptyStateProps {
  title: string;
  message: string;
  /** The area's symbol, shown beside the animals. */
  icon?: IconName;
  animals?: [IllustrationName, IllustrationName];
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Shows `icon` in `tone` in place of the illustration, for one section of a screen or for a sheet. */
  isCompact?: boolean;
  tone?: Tone;
}

function Illustration({
  icon,
  animals = ['goldenDog', 'tuxedoCat'],
}: Pick<EmptyStateProps, 'icon' | 'animals'>) {
  return (
    <View
      aria-hidden
      className="mb-3 mt-2 h-[160px] w-[248px] rounded-b-card rounded-t-[124px] bg-success-tint"
    >
      <Image
        source={ILLUSTRATIONS[animals[0]]}
        accessibilityLabel=""
        style={{ position: 'absolute', bottom: 0, left: 8, width: 150, height: 150 }}
      />
      <Image
        source={ILLUSTRATIONS[animals[1]]}
        accessibilityLabel=""
        style={{ position: 'absolute', bottom: 0, right: 8, width: 124, height: 124 }}
      />
      {icon && (
        <View className="absolute right-3 top-1 h-12 w-12 items-center justify-center rounded-full bg-accent">
          <Icon name={icon} color="onAccent" size={24} />
        </View>
      )}
    </View>
  );
}

export function EmptyState({
  title,
  message,
  icon,
  animals,
  action,
  secondaryAction,
  isCompact = false,
  tone = 'success',
}: EmptyStateProps) {
  const setEmptyActionLabel = use(EmptyActionContext);
  const actionLabel = isCompact ? undefined : action?.label;
  useLayoutEffect(() => {
    if (!actionLabel) return;
    setEmptyActionLabel?.(actionLabel);
    return () => setEmptyActionLabel?.(undefined);
  }, [actionLabel, setEmptyActionLabel]);

  return (
    <View className={isCompact ? 'w-full' : 'w-full max-w-[440px] self-center py-6'}>
      <Card className="items-center gap-1.5 px-6 py-6" isPadded={false}>
        {isCompact ? (
          <View className="mb-1.5">
            <IconTile icon={icon ?? 'paw-outline'} tone={tone} size={52} />
          </View>
        ) : (
          <Illustration icon={icon} animals={animals} />
        )}
        <AppText variant={isCompact ? 'rowTitle' : 'figure'} className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
        {(action ?? secondaryAction) && (
          <View className={isCompact ? 'mt-2 gap-1' : 'mt-3 gap-1 self-stretch'}>
            {action && (
              <Button
                {...action}
                variant={isCompact ? 'secondary' : 'primary'}
                size={isCompact ? 'small' : 'regular'}
              />
            )}
            {secondaryAction && <Button {...secondaryAction} variant="text" size="small" />}
          </View>
        )}
      </Card>
    </View>
  );
}

/** The state of a list whose search or filters match nothing. */
export function NoResults({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      tone="neutral"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}
