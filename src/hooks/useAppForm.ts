import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** What `useSave` and the unsaved-changes guard need of a form. */
export interface FormHandle {
  isDirty: boolean;
  /** Unlike `isDirty`, this is already false in the callback that follows a save. */
  hasUnsavedChanges: () => boolean;
  markSaved: () => void;
  /** Shows each message under the field of that name, and returns the messages that have no field. */
  showFieldErrors: (fieldErrors: Record<string, string>) => string[];
  /** Takes the newest stored values for the fields that the user has not edited. */
  reloadRecord?: () => void;
}

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & FormHandle;

/** The type of the form that `useAppForm` returns for `Schema`. */
export type FormOf<Schema extends z.ZodType<FieldValues, FieldValues>> = AppForm<
  z.input<Schema>,
  z.output<Schema>
>;

export function useAppForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const savedValuesJson = useRef<string>(null);
  const { isDirty } = form.formState;

  return {
    ...form,
    isDirty,
    hasUnsavedChanges: () => isDirty && savedValuesJson.current !== JSON.stringify(form.getValues()),
    markSaved() {
      savedValuesJson.current = JSON.stringify(form.getValues());
    },
    showFieldErrors(fieldErrors) {
      const entries = Object.entries(fieldErrors) as [Path<Input>, string][];
      const hasField = (name: Path<Input>) => form.getValues(name) !== undefined;
      entries
        .filter(([name]) => hasField(name))
        .forEach(([name, message], index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
      return entries.filter(([name]) => !hasField(name)).map(([, message]) => message);
    },
  };
}
