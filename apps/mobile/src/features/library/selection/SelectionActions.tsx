import { setStoryStatus } from '@tuckleaf/core/library';
import { READING_STATUSES } from '@tuckleaf/domain';
import type { StoryQuery } from '@tuckleaf/domain/filters';
import { formatStoryCount, STATUS_LABELS } from '@tuckleaf/domain/format';
import { useStoryCount } from '@tuckleaf/state/library/useLiveQuery';
import { useUndoableMutation, type UndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';
import { BookOpen, RefreshCw, Tag, Trash2 } from 'lucide-react-native';
import { useMemo, useState } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { InclusionSheet } from '../../account/inclusion/InclusionSheet';
import { useAccount } from '../../account/useAccount';
import { PersonalTagSheet } from '../../personal-tags/PersonalTagSheet';
import { DeleteStoriesSheet } from '../../versions/DeleteStoriesSheet';
import { STATUS_APPEARANCES } from '../cards/StoryBadges';
import { SelectionBar, type SelectionAction } from './SelectionBar';
import type { Selection } from './useSelection';

interface SelectionActionsProps {
  query: StoryQuery;
  selection: Selection;
}

/** The bar of selection mode and its sheets, which stay mounted so that they can close. */
export function SelectionActions({ query, selection }: SelectionActionsProps) {
  const [openSheet, setOpenSheet] = useState<'status' | 'tags' | 'sync' | 'delete' | null>(null);
  const { selectedIds, endSelection } = selection;
  const storyIds = useMemo(() => [...(selectedIds ?? [])], [selectedIds]);
  const { data: storyCount = 0 } = useStoryCount(query);
  const { mutate, isPending } = useUndoableMutation();
  const { signedIn } = useAccount();
  const closeSheet = () => setOpenSheet(null);

  function finishSelection() {
    closeSheet();
    endSelection();
  }

  /** A failed edit keeps the selection, so that the user can try again. */
  function finishWithEdit(edit: UndoableEdit, callbacks?: { onError: () => void }) {
    if (!isPending) mutate(edit, { ...callbacks, onSuccess: finishSelection });
  }

  const actions: SelectionAction[] = [
    { label: 'Status', icon: BookOpen, onPress: () => setOpenSheet('status') },
    { label: 'Tags', icon: Tag, onPress: () => setOpenSheet('tags') },
    ...(signedIn ? [{ label: 'Sync', icon: RefreshCw, onPress: () => setOpenSheet('sync') }] : []),
    { label: 'Delete', icon: Trash2, onPress: () => setOpenSheet('delete') },
  ];
  const statusActions = READING_STATUSES.map((status) => ({
    label: STATUS_LABELS[status],
    icon: STATUS_APPEARANCES[status].icon,
    onPress: () =>
      finishWithEdit({
        message: `${formatStoryCount(storyIds.length)} marked ${STATUS_LABELS[status]}`,
        write: (core) => setStoryStatus(core, storyIds, status),
      }),
  }));

  return (
    <>
      {selectedIds !== null && (
        <SelectionBar selection={selection} storyCount={storyCount} actions={actions} />
      )}
      <ActionSheet
        isOpen={openSheet === 'status'}
        title="Set status"
        actions={statusActions}
        onClose={closeSheet}
      />
      <PersonalTagSheet
        isOpen={openSheet === 'tags'}
        storyIds={storyIds}
        onEdit={finishWithEdit}
        onClose={closeSheet}
      />
      <InclusionSheet
        isOpen={openSheet === 'sync'}
        storyIds={storyIds}
        onClose={closeSheet}
        onEdited={endSelection}
      />
      <DeleteStoriesSheet
        storyIds={openSheet === 'delete' ? storyIds : null}
        onClose={closeSheet}
        onDeleted={endSelection}
      />
    </>
  );
}
