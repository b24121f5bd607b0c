import type { FieldValues } from 'react-hook-form';
import { useSession } from '@/context/SessionContext';
import { t } from '@/i18n';
import type { KennelReference } from '@/services/api';
import { formatKennel } from '../kennels/kennel-text';
import { KennelPickerSheet } from '../kennels/KennelPickerSheet';
import { RecordField, type RecordFieldProps } from './RecordField';

/** Holds a KennelReference, or null. Renders nothing in an organisation without kennels. */
export function KennelField<Values extends FieldValues>(props: RecordFieldProps<Values>) {
  if (!useSession().hasKennels) return null;
  return (
    <RecordField<Values, KennelReference>
      placeholder={t('animals.noKennel')}
      {...props}
      getText={formatKennel}
      renderPicker={(pickerProps) => <KennelPickerSheet {...pickerProps} />}
    />
  );
}
