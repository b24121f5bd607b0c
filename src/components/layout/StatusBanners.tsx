import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { useOptionalSession } from '@/context/SessionContext';
import { useLayout } from '@/hooks/useLayout';
import { useIsOnline } from '@/services/api/connectivity';
import { OfflineBanner } from './OfflineBanner';
import { SubscriptionBanner } from './SubscriptionBanner';
import { useQueuedSignatureBanner } from './useQueuedSignatureBanner';

/** The banners that every screen shows above its content. */
export function StatusBanners() {
  const session = useOptionalSession();
  const isOnline = useIsOnline();
  const { gutter } = useLayout();
  const queuedSignatureBanner = useQueuedSignatureBanner();
  const isShownToSigner = useRoute().name === 'SignContract';
  if (!session) return null;

  const hasSubscriptionBanner =
    !isShownToSigner && ['past_due', 'cancelled'].includes(session.subscription.planStatus);
  if (isOnline && !hasSubscriptionBanner && !queuedSignatureBanner) return null;
  return (
    <View className="gap-2 pt-4" style={{ paddingHorizontal: gutter }}>
      {!isOnline && <OfflineBanner />}
      {hasSubscriptionBanner && <SubscriptionBanner />}
      {queuedSignatureBanner && <Banner {...queuedSignatureBanner} />}
    </View>
  );
}
