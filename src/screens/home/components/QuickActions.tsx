import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button, type ButtonAction } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';

interface QuickActionsProps {
  onSearch: () => void;
  mainAction: ButtonAction | undefined;
}

export function QuickActions({ onSearch, mainAction }: QuickActionsProps) {
  const { hasLargeText } = useLayout();
  return (
    <View className={hasLargeText ? 'gap-2.5' : 'flex-row gap-2.5'}>
      <Pressable
        role="button"
        aria-label={t('common.search')}
        onPress={() => onSearch()}
        className="min-h-11 grow flex-row items-center gap-2 rounded-field border border-border bg-surface px-3.5 active:opacity-70"
      >
        <Icon name="search-outline" size={20} />
        <AppText color="textMuted">{t('common.search')}</AppText>
      </Pressable>
      {mainAction && <Button {...mainAction} variant="secondary" size="small" />}
    </View>
  );
}
