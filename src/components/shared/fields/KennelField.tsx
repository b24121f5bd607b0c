import type { FieldValues } from 'react-hook-form';
import { t } from '@/i18n';
import type { KennelReference } from '@/services/api';
import { formatKennel } from '../kennels/kennel-text';
import { KennelPickerSheet } from '../kennels/KennelPickerSheet';
import { RecordField, type RecordFieldProps } from './RecordField';

/** Holds a KennelReference, or null. */
export function KennelField<Values extends FieldValues>(props: RecordFieldProps<Values>) {
  return (
    <RecordField<Values, KennelReference>
      placeholder={t('animals.noKennel')}
      {...props}
      getText={formatKennel}
      renderPicker={(pickerProps) => <KennelPickerSheet {...pickerProps} />}
    />
  );
}
