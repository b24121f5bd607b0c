import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';

interface MappingRowProps {
  source: string;
  detail: string;
  target: BadgeProps;
  onPress: () => void;
}

/** A column or value of the file, and what it becomes. */
export function MappingRow({ source, detail, target, onPress }: MappingRowProps) {
  return (
    <ListRow
      title={source}
      subtitle={detail}
      onPress={onPress}
      trailing={
        <View className="max-w-[55%] flex-row items-center gap-1">
          <View className="shrink">
            <Badge {...target} />
          </View>
          <Icon name="chevron-down" size={16} />
        </View>
      }
    />
  );
}
