import clsx from 'clsx';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, ref, children }: FieldFrameProps) {
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      {children}
      {(error ?? hint) ? (
        <AppText role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'textMuted'}>
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface InputBoxProps {
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outlined box of a text, date or picker field. */
export function InputBox({ isInvalid, isFocused = false, children }: InputBoxProps) {
  const validBorderClass = isFocused ? 'border-primary' : 'border-input-border';
  return (
    <View
      className={clsx(
        'min-h-control flex-row items-center overflow-hidden rounded-field bg-surface',
        // The padding compensates for the thinner border, so the content does not move on focus.
        isFocused || isInvalid ? 'border-2' : 'border p-px',
        isInvalid ? 'border-danger' : validBorderClass,
      )}
    >
      {children}
    </View>
  );
}
