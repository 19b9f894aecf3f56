import type { UndoEdit } from '@tuckleaf/core/stories';

import { showErrorToast } from '../query-client';
import { showToast } from '../toast-store';
import type { Core } from '../useCore';
import { useLocalMutation } from '../useLocalMutation';

export interface UndoableEdit {
  /** Says what was done, in the toast that offers Undo. */
  message: string;
  write: (core: Core) => Promise<UndoEdit>;
}

/** Runs an edit and then offers Undo. */
export function useUndoableMutation() {
  return useLocalMutation((core, edit: UndoableEdit) => edit.write(core), {
    onSuccess(undoEdit, { message }) {
      const onPress = () =>
        void undoEdit().catch((error: unknown) => showErrorToast(error, "Couldn't undo that."));
      showToast({ message, action: { label: 'Undo', onPress } });
    },
  });
}

/** For a caller that does not wait for the edit. */
export function useUndoableEdit(): (edit: UndoableEdit) => void {
  return useUndoableMutation().mutate;
}
