import { useState } from 'react';

/** The fields that a stored record shares with an unsaved draft. */
export type Editable<Stored extends { id: string }> = Omit<Stored, 'id' | 'createdAt'>;

export interface EditorSheetProps<Stored> {
  /** Omitted to create a record. */
  record?: Stored;
  onClose: () => void;
}

/** Tracks which of `records` a sheet edits. The record is looked up by id, so the sheet receives each refresh. */
export function useRecordEditor<Stored extends { id: string }>(records: Stored[] | undefined) {
  const [selection, setSelection] = useState<{ id?: string }>();
  const record = records?.find(({ id }) => id === selection?.id);
  const isOpen = selection !== undefined && (selection.id === undefined || record !== undefined);
  const sheetProps: EditorSheetProps<Stored> | undefined = isOpen
    ? { record, onClose: () => setSelection(undefined) }
    : undefined;
  return {
    sheetProps,
    startCreating: () => setSelection({}),
    startEditing: ({ id }: Stored) => setSelection({ id }),
  };
}
