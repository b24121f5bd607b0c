import { useRoute } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import type { Banner } from '@/components/shared/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useQueuedSignatures } from '@/hooks/useQueuedSignatures';
import { t } from '@/i18n';

/** The signer must not reach other records, and the list of queued signatures needs no banner. */
const EXCLUDED_ROUTES = ['SignContract', 'QueuedSignatures'];

/** Returns the props of the screen's "Signed, not yet sent" banner, or null when it shows none. */
export function useQueuedSignatureBanner(): ComponentProps<typeof Banner> | null {
  const navigation = useAppNavigation();
  const routeName = useRoute().name;
  const queuedSignatures = useQueuedSignatures();
  if (queuedSignatures.length === 0 || EXCLUDED_ROUTES.includes(routeName)) return null;

  const hasRefusal = queuedSignatures.some((entry) => entry.refusal);
  return {
    tone: hasRefusal ? 'danger' : 'info',
    icon: hasRefusal ? 'alert-circle-outline' : 'cloud-upload-outline',
    title: t(hasRefusal ? 'signing.queued.refused' : 'signing.queued.waiting'),
    message: t('signing.queued.signatureCount', { count: queuedSignatures.length }),
    action: { label: t('signing.queued.review'), onPress: () => navigation.navigate('QueuedSignatures') },
  };
}
