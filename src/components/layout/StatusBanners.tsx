import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { useOptionalSession } from '@/context/SessionContext';
import { useHeldSignatureBanner } from '@/hooks/useHeldSignatureBanner';
import { useLayout } from '@/hooks/useLayout';
import { useIsOnline } from '@/services/api/connectivity';
import { OfflineBanner } from './OfflineBanner';
import { SubscriptionBanner } from './SubscriptionBanner';

/** The banners that every screen shows above its content. */
export function StatusBanners() {
  const session = useOptionalSession();
  const isOnline = useIsOnline();
  const { gutter } = useLayout();
  const heldSignatureBanner = useHeldSignatureBanner();
  if (!session) return null;

  const isSubscriptionLapsed = ['past_due', 'cancelled'].includes(session.subscription.planStatus);
  if (isOnline && !isSubscriptionLapsed && !heldSignatureBanner) return null;
  return (
    <View className="gap-2 pt-4" style={{ paddingHorizontal: gutter }}>
      {!isOnline && <OfflineBanner />}
      {isSubscriptionLapsed && <SubscriptionBanner />}
      {heldSignatureBanner && <Banner {...heldSignatureBanner} />}
    </View>
  );
}
