import type { FieldValues } from 'react-hook-form';
import type { Person } from '@/services/api';
import { Avatar } from '../Avatar';
import { PersonPickerSheet, type PersonPickerOptions } from '../people/PersonPickerSheet';
import { RecordField, type RecordFieldProps } from './RecordField';

export type PersonChoice = Pick<Person, 'id' | 'name'>;

/** Holds a PersonChoice, or null. Its picker searches people and can create one. */
export function PersonField<Values extends FieldValues>({
  suggestedRole,
  ...props
}: RecordFieldProps<Values> & PersonPickerOptions) {
  return (
    <RecordField<Values, PersonChoice>
      {...props}
      getText={(person) => person.name}
      renderLeading={(person) => <Avatar name={person.name} size={32} />}
      renderPicker={(pickerProps) => <PersonPickerSheet {...pickerProps} suggestedRole={suggestedRole} />}
    />
  );
}
