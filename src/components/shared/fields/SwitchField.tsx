import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { SwitchRow } from '../SwitchRow';
import { useField, type FieldProps } from './useField';

/** A boolean. Put one or more in a ListGroup. */
export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value, setValue, frameProps } = useField<Values, boolean>(props);
  const { ref, error } = frameProps;
  return (
    <View ref={ref} collapsable={false}>
      <SwitchRow title={props.label} subtitle={props.hint} value={value} onChange={setValue} />
      {error ? (
        <AppText role="alert" variant="caption" color="danger" className="pb-3">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
