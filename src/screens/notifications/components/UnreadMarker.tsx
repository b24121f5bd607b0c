import { Pressable, View } from 'react-native';
import { t } from '@/i18n';

/** The dot of an unread notification. Pressing it marks the notification as read without opening it. */
export function UnreadMarker({ title, onPress }: { title: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={t('inbox.markRead', { title })}
      onPress={() => onPress()}
      className="-mr-2 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View className="h-7 w-7 items-center justify-center rounded-full bg-success-tint">
        <View className="h-3 w-3 rounded-full bg-primary" />
      </View>
    </Pressable>
  );
}
