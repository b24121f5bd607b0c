import { Switch } from 'react-native-paper';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      // React Native's Switch does not read `aria-label`.
      control={<Switch accessibilityLabel={rowProps.title} value={value} onValueChange={onChange} />}
    />
  );
}
