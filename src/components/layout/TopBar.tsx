import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { useSession } from '@/context/SessionContext';

export function TopBar() {
  const { organisation, user } = useSession();
  const insets = useSafeAreaInsets();
  return (
    <View role="banner" className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      <View className="h-[68px] flex-row items-center justify-end gap-3 px-8">
        <Avatar name={user.name} size={40} />
        <AppText variant="rowTitle" numberOfLines={1}>
          {organisation.name}
        </AppText>
      </View>
    </View>
  );
}
