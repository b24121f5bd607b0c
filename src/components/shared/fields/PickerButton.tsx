import type { ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { t } from '@/i18n';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  /** The chosen value as text. */
  text: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  icon?: IconName;
  isInvalid: boolean;
  onPress: () => void;
  /** Shows a clear button while a value is chosen. */
  onClear?: () => void;
}

/** The box of a field whose value is chosen in a sheet or a system picker. */
export function PickerButton({
  label,
  text,
  placeholder = t('common.choose'),
  leading,
  trailing,
  icon = 'chevron-down',
  isInvalid,
  onPress,
  onClear,
}: PickerButtonProps) {
  const canClear = Boolean(text) && onClear !== undefined;
  return (
    <InputBox isInvalid={isInvalid}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text || placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="flex-1 flex-row items-center gap-2.5 self-stretch px-3.5 py-1.5 active:opacity-60"
      >
        {leading}
        <AppText
          variant="rowTitle"
          weight="regular"
          color={text ? 'text' : 'textMuted'}
          numberOfLines={2}
          className="flex-1"
        >
          {text || placeholder}
        </AppText>
        {trailing}
        {!canClear && <Icon name={icon} size={20} />}
      </Pressable>
      {canClear && (
        <IconButton icon="close-circle" label={t('common.clearField', { label })} onPress={onClear} />
      )}
    </InputBox>
  );
}
