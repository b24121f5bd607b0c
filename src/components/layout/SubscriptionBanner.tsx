import { useRoute } from '@react-navigation/native';
import { Banner } from '@/components/shared/Banner';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import type { Subscription } from '@/services/api';

function getBannerTitle({ planStatus, graceDaysLeft }: Subscription): string {
  if (planStatus === 'cancelled') return t('subscription.readOnlyCancelled');
  return graceDaysLeft
    ? t('subscription.daysLeft', { count: graceDaysLeft })
    : t('subscription.readOnlyPastDue');
}

/** For a subscription that is past due or cancelled. */
export function SubscriptionBanner() {
  const { subscription } = useSession();
  const navigation = useAppNavigation();
  const { hasPermission } = usePermissions();
  const hasLink = useRoute().name !== 'Subscription' && hasPermission('subscription:manage');
  return (
    <Banner
      tone={subscription.isReadOnly ? 'danger' : 'warning'}
      icon={subscription.isReadOnly ? 'lock-closed-outline' : 'card-outline'}
      title={getBannerTitle(subscription)}
      action={
        hasLink
          ? { label: t('subscription.view'), onPress: () => navigation.navigate('Subscription') }
          : undefined
      }
    />
  );
}
