import { useUndoableEdit, type UndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';
import { useState } from 'react';

/** Shows an edited value at once, until the stored value changes or the write fails. */
export function useOptimisticEdit<Value>(
  storedValue: Value,
  createEdit: (nextValue: Value, previousValue: Value) => UndoableEdit,
): [Value, (nextValue: Value) => void] {
  const runEdit = useUndoableEdit();
  const [pendingEdit, setPendingEdit] = useState<{ storedValue: Value; nextValue: Value } | null>(
    null,
  );
  if (pendingEdit && pendingEdit.storedValue !== storedValue) setPendingEdit(null);
  const value = pendingEdit ? pendingEdit.nextValue : storedValue;

  function editValue(nextValue: Value) {
    const { message, write } = createEdit(nextValue, value);
    setPendingEdit({ storedValue, nextValue });
    runEdit({
      message,
      write: (core) =>
        write(core).catch((error: unknown) => {
          setPendingEdit(null);
          throw error;
        }),
    });
  }

  return [value, editValue];
}
