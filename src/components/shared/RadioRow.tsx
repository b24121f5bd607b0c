import { Pressable, View } from 'react-native';
import type { Option } from '@/lib/options';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface RadioRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ option, isSelected, onPress }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-control flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      {option.icon && <IconTile icon={option.icon} />}
      <View className="flex-1">
        <AppText variant="rowTitle">{option.label}</AppText>
        {option.description ? (
          <AppText variant="caption" color="textMuted">
            {option.description}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'inputBorder'}
        size={24}
      />
    </Pressable>
  );
}
