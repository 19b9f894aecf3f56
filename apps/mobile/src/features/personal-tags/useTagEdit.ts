import { isSameFilter, type StoryFilter } from '@tuckleaf/domain/filters';
import { useUndoableEdit, type UndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';

import { useLibraryView } from '../library/useLibraryView';

interface TagEdit extends UndoableEdit {
  /** Applies the same edit to the Library's current filter, which names tags. */
  updateFilter: (filter: StoryFilter) => StoryFilter;
}

/** Returns the function that runs an edit of a personal tag, with Undo. */
export function useTagEdit(): (edit: TagEdit) => void {
  const [view, setView] = useLibraryView();
  const runEdit = useUndoableEdit();

  return ({ message, write, updateFilter }) =>
    runEdit({
      message,
      async write(core) {
        const undoEdit = await write(core);
        const filter = updateFilter(view.filter);
        if (isSameFilter(filter, view.filter)) return undoEdit;
        setView({ ...view, filter });
        return () => undoEdit().then(() => setView(view));
      },
    });
}
