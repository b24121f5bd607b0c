import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';

/** A label and its value, as one row of a ListGroup. An empty value shows a dash. */
export function DetailRow({ label, value }: { label: string; value: string | null | undefined }) {
  const { hasLargeText } = useLayout();
  return (
    <View className={hasLargeText ? 'py-3' : 'flex-row justify-between gap-4 py-3'}>
      <AppText color="textMuted" className={hasLargeText ? undefined : 'max-w-[50%]'}>
        {label}
      </AppText>
      <AppText
        selectable
        weight={value ? 'semibold' : 'regular'}
        color={value ? 'text' : 'textMuted'}
        className={hasLargeText ? undefined : 'flex-1 text-right'}
      >
        {value || '—'}
      </AppText>
    </View>
  );
}
