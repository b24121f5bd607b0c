import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => unknown;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'leading' | 'onClose'> {
  /** False entries are skipped, so an action can be written as `isPermitted && { ... }`. */
  actions: (SheetAction | false)[];
}

/** A menu. It calls `onClose` before the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, tone, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
