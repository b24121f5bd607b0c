import { View } from 'react-native';
import { AppFrame } from '@/components/layout/AppFrame';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useConfirmation } from '@/context/DialogContext';
import { useSessionActions } from '@/context/SessionContext';
import { t } from '@/i18n';
import { endDeviceHandover } from '@/services/device-handover';
import { verifyDeviceOwner } from '@/services/device/screen-lock';
import { WelcomeLayout } from '../components/WelcomeLayout';

/** Rendered outside the navigator, so that no link or notification can open a screen above it. */
export function UnlockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { signOut } = useSessionActions();
  const requestConfirmation = useConfirmation();

  async function unlockApp() {
    if (!(await verifyDeviceOwner(t('signing.unlockPrompt')))) return;
    void endDeviceHandover();
    onUnlock();
  }

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('signing.locked.signOutTitle'),
      message: t('signing.locked.signOutMessage'),
      confirmLabel: t('signing.locked.signOut'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <AppFrame hasNavigation={false} activeRoute={undefined}>
      <WelcomeLayout>
        <View className="gap-1.5 px-8 pb-2">
          <AppText role="heading" variant="figure" className="text-center">
            {t('signing.handBack')}
          </AppText>
          <AppText color="textMuted" className="text-center">
            {t('signing.locked.message')}
          </AppText>
        </View>
        <Button label={t('signing.unlock')} icon="lock-open-outline" onPress={unlockApp} />
        <Button label={t('signing.locked.usePassword')} variant="text" onPress={confirmSignOut} />
      </WelcomeLayout>
    </AppFrame>
  );
}
