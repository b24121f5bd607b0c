import type { FieldValues } from 'react-hook-form';
import type { AnimalReference } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { formatNameWithId } from '../animals/animal-text';
import { AnimalPickerSheet, type AnimalPickerOptions } from '../animals/AnimalPickerSheet';
import { RecordField, type RecordFieldProps } from './RecordField';

/** Holds an AnimalReference, or null. */
export function AnimalField<Values extends FieldValues>({
  filter,
  canCreate,
  ...fieldProps
}: RecordFieldProps<Values> & AnimalPickerOptions) {
  return (
    <RecordField<Values, AnimalReference>
      {...fieldProps}
      getText={formatNameWithId}
      renderLeading={(animal) => <AnimalPhoto animal={animal} size={32} />}
      renderPicker={(pickerProps) => (
        <AnimalPickerSheet {...pickerProps} filter={filter} canCreate={canCreate} />
      )}
    />
  );
}
