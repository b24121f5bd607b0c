import { View } from 'react-native';
import { useOptionalSession } from '@/context/SessionContext';
import { useLayout } from '@/hooks/useLayout';
import { useIsOnline } from '@/services/api/connectivity';
import { OfflineBanner } from './OfflineBanner';

/** The banners that every screen shows above its content. */
export function StatusBanners() {
  const session = useOptionalSession();
  const isOnline = useIsOnline();
  const { gutter } = useLayout();
  if (!session || isOnline) return null;

  return (
    <View className="gap-2 pt-4" style={{ paddingHorizontal: gutter }}>
      <OfflineBanner />
    </View>
  );
}
