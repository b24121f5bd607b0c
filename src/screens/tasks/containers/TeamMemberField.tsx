import type { FieldValues } from 'react-hook-form';
import { SelectField } from '@/components/shared/fields/SelectField';
import type { FieldProps } from '@/components/shared/fields/useField';
import { useTeamMemberOptions } from '../useTeamMemberOptions';

interface TeamMemberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Adds an option with this label whose value is null. */
  noneLabel?: string;
}

/** Holds the id of an active user, or null. */
export function TeamMemberField<Values extends FieldValues>({
  noneLabel,
  ...fieldProps
}: TeamMemberFieldProps<Values>) {
  const options = useTeamMemberOptions();
  return (
    <SelectField<Values, string | null>
      {...fieldProps}
      options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
    />
  );
}
