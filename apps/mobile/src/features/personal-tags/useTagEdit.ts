import { isSameFilter, type StoryFilter } from '@tuckleaf/domain/filters';
import { useUndoableMutation, type UndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';

import { useLibraryView } from '../library/useLibraryView';

interface TagEdit extends UndoableEdit {
  /** Applies the same edit to the Library's current filter, which names tags. */
  updateFilter: (filter: StoryFilter) => StoryFilter;
}

/** Runs one edit of a personal tag at a time, with Undo, and calls `onSaved` if it succeeds. */
export function useTagEdit(onSaved: () => void) {
  const [view, setView] = useLibraryView();
  const { mutate, isPending } = useUndoableMutation();

  const addFilterUpdate = ({ message, write, updateFilter }: TagEdit): UndoableEdit => ({
    message,
    async write(core) {
      const undoEdit = await write(core);
      const filter = updateFilter(view.filter);
      if (isSameFilter(filter, view.filter)) return undoEdit;
      setView({ ...view, filter });
      return () => undoEdit().then(() => setView(view));
    },
  });

  function runEdit(edit: TagEdit) {
    if (!isPending) mutate(addFilterUpdate(edit), { onSuccess: onSaved });
  }

  return { runEdit, isPending };
}
