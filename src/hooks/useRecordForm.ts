import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAppForm } from './useAppForm';

/**
 * A form that edits a stored `record`. It follows the record until the user edits a field, and from then on keeps
 * the `updatedAt` that the edits are based on, so that the server can detect a concurrent change.
 */
export function useRecordForm<
  Stored extends { updatedAt: string },
  Input extends FieldValues,
  Output extends FieldValues,
>(schema: z.ZodType<Output, Input>, record: Stored, toFormValues: (record: Stored) => NoInfer<Input>) {
  const [baseRecord, setBaseRecord] = useState(record);
  const [isReloadRequested, setIsReloadRequested] = useState(false);
  const form = useAppForm(schema, toFormValues(baseRecord));

  if ((isReloadRequested || !form.isDirty) && record.updatedAt !== baseRecord.updatedAt) {
    setBaseRecord(record);
    setIsReloadRequested(false);
  }

  function listEditedFields(): string[] {
    const defaultValues: FieldValues = form.formState.defaultValues ?? {};
    return Object.entries(form.getValues())
      .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]))
      .map(([name]) => name);
  }

  function pickEditedFields<Values extends FieldValues>(values: Values): Partial<Values> {
    return Object.fromEntries(listEditedFields().map((name) => [name, values[name]])) as Partial<Values>;
  }

  const applyBaseRecord = useEffectEvent(() => {
    const storedValues = toFormValues(baseRecord);
    const editedValues = pickEditedFields(form.getValues());
    form.reset(storedValues, { keepFieldsRef: true });
    form.reset({ ...storedValues, ...editedValues }, { keepDefaultValues: true, keepFieldsRef: true });
  });
  useEffect(() => applyBaseRecord(), [baseRecord]);

  return {
    ...form,
    reloadRecord: () => setIsReloadRequested(true),
    /** Returns the body of a PATCH: the edited fields of `values` and the `updatedAt` they are based on. */
    getChanges: (values: Output) => ({ ...pickEditedFields(values), updatedAt: baseRecord.updatedAt }),
  };
}
