import clsx from 'clsx';
import { Pressable } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** 'radio' for one of several, 'checkbox' for a toggle, 'button' for a chip that opens a sheet. */
  role?: 'radio' | 'checkbox' | 'button';
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

export function Chip({ label, isSelected, onPress, icon, role = 'radio', isFlexible = false }: ChipProps) {
  const color = isSelected ? 'success' : 'textMuted';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:opacity-70',
        isSelected ? 'border-primary bg-success-tint' : 'border-border bg-surface',
        isFlexible && 'grow',
      )}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <AppText variant="label" color={color} numberOfLines={2} className="shrink text-center">
        {label}
      </AppText>
      {role === 'button' && <Icon name="chevron-down" color={color} size={14} />}
    </Pressable>
  );
}
