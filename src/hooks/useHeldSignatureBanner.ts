import { useRoute } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import type { Banner } from '@/components/shared/Banner';
import { t } from '@/i18n';
import { useAppNavigation } from './useAppNavigation';
import { useHeldSignatures } from './useHeldSignatures';

/** The signer must not reach other records, and the list of held signatures needs no banner. */
const EXCLUDED_ROUTES = ['SignContract', 'HeldSignatures'];

/** Returns the props of the screen's "Signed, not yet sent" banner, or null when it shows none. */
export function useHeldSignatureBanner(): ComponentProps<typeof Banner> | null {
  const navigation = useAppNavigation();
  const routeName = useRoute().name;
  const heldSignatures = useHeldSignatures();
  if (heldSignatures.length === 0 || EXCLUDED_ROUTES.includes(routeName)) return null;

  const hasRefusal = heldSignatures.some((held) => held.refusal);
  return {
    tone: hasRefusal ? 'danger' : 'info',
    icon: hasRefusal ? 'alert-circle-outline' : 'cloud-upload-outline',
    title: t(hasRefusal ? 'signing.held.refused' : 'signing.held.waiting'),
    message: t('signing.held.signatureCount', { count: heldSignatures.length }),
    action: { label: t('signing.held.review'), onPress: () => navigation.navigate('HeldSignatures') },
  };
}
