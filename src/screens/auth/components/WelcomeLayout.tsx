import clsx from 'clsx';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/AppText';
import { ILLUSTRATIONS } from '@/components/shared/illustrations';
import { Logo } from '@/components/shared/Logo';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';

function BrandPanel() {
  const insets = useSafeAreaInsets();
  const { isDesktop } = useLayout();
  const dogSize = isDesktop ? 250 : 148;
  const sideImageStyle = { width: dogSize * 0.78, height: dogSize * 0.78 };
  return (
    <View
      className={clsx('items-center justify-end overflow-hidden bg-header', isDesktop ? 'flex-1' : 'pb-6')}
      style={{ paddingTop: insets.top + 48 }}
    >
      <View className={clsx('items-center justify-center gap-1', isDesktop && 'flex-1')}>
        <View className="mb-2 rounded-[20px] border-2 border-header-control">
          <Logo size={72} />
        </View>
        <AppText role="heading" variant="title" color="onHeader">
          {t('common.appName')}
        </AppText>
        <AppText color="onHeaderMuted">{t('auth.tagline')}</AppText>
      </View>
      <View aria-hidden className="mt-2 flex-row items-end">
        <Image source={ILLUSTRATIONS.gingerCat} accessibilityLabel="" style={sideImageStyle} />
        <Image
          source={ILLUSTRATIONS.beagle}
          accessibilityLabel=""
          style={{ width: dogSize, height: dogSize, marginHorizontal: -dogSize * 0.24 }}
        />
        <Image source={ILLUSTRATIONS.whiteRabbit} accessibilityLabel="" style={sideImageStyle} />
      </View>
    </View>
  );
}

/** Puts the brand panel beside `children` on a desktop. */
export function BrandFrame({ children }: { children: ReactNode }) {
  const { isDesktop } = useLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      {isDesktop && <BrandPanel />}
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** The brand panel above the form on a phone, and beside it on a desktop. */
export function WelcomeLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { isDesktop } = useLayout();
  return (
    <BrandFrame>
      <ScreenScrollView isRefreshable={false} isPadded={false}>
        {!isDesktop && <BrandPanel />}
        <View
          className={clsx('grow bg-background', isDesktop ? 'justify-center' : '-mt-6 rounded-t-sheet')}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="w-full max-w-[440px] gap-4 self-center px-4 pt-6">{children}</View>
        </View>
      </ScreenScrollView>
    </BrandFrame>
  );
}
