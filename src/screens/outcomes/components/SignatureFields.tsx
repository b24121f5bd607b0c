import type { FieldValues } from 'react-hook-form';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useField, type FieldProps } from '@/components/shared/fields/useField';
import { Icon } from '@/components/shared/Icon';
import { t } from '@/i18n';
import type { Stroke } from '../signature-strokes';
import { SignaturePad } from './SignaturePad';
import { TextLink } from './TextLink';

const PAD_WINDOW_FRACTION = 0.17;
/** These fields do not scroll, so larger text would push the name field off a small phone. */
const MAX_CONSENT_FONT_SCALE = 1.3;

export function SignatureField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value: strokes, setValue, frameProps } = useField<Values, Stroke[]>(props);
  const padHeight = Math.round(useWindowDimensions().height * PAD_WINDOW_FRACTION);
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <AppText variant="label">{props.label}</AppText>
        <TextLink
          label={t('common.clear')}
          accessibilityLabel={t('signing.clearSignature')}
          onPress={() => setValue([])}
        />
      </View>
      <SignaturePad
        strokes={strokes}
        height={padHeight}
        error={frameProps.error}
        onStrokeEnd={(stroke) => setValue([...strokes, stroke])}
      />
    </View>
  );
}

export function ConsentField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value: isChecked, setValue, isInvalid, frameProps } = useField<Values, boolean>(props);
  const uncheckedColor = isInvalid ? 'danger' : 'inputBorder';
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-label={props.label}
        aria-checked={isChecked}
        onPress={() => setValue(!isChecked)}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? 'primary' : uncheckedColor}
          size={28}
        />
        <AppText maxFontSizeMultiplier={MAX_CONSENT_FONT_SCALE} className="flex-1">
          {props.label}
        </AppText>
      </Pressable>
      {isInvalid && (
        <AppText role="alert" variant="caption" color="danger" maxFontSizeMultiplier={MAX_CONSENT_FONT_SCALE}>
          {frameProps.error}
        </AppText>
      )}
    </View>
  );
}
