import { keepPreviousData } from '@tanstack/react-query';
import type { RecordContext } from '@tuckleaf/core';
import { countStoryRecords } from '@tuckleaf/core/deletion';
import { listStoriesByIds } from '@tuckleaf/core/stories';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { describeDeletion } from './deletion-message';
import { useDeleteStories } from './useDeleteStories';

interface DeleteStoriesSheetProps {
  /** `null` closes the sheet. */
  storyIds: readonly string[] | null;
  onClose: () => void;
  /** Not called if the sheet has been unmounted by then. */
  onDeleted: () => void;
}

/** Shown if the records cannot be counted. */
const GENERAL_PROMPT = {
  title: 'Delete from your library?',
  message: 'This also deletes the stored versions, highlights, notes and your reading progress.',
};

async function loadPrompt({ database }: RecordContext, storyIds: readonly string[]) {
  const [onlyStory] = storyIds.length === 1 ? await listStoriesByIds(database, storyIds) : [];
  return {
    title: `Delete ${onlyStory ? `“${onlyStory.title}”` : formatStoryCount(storyIds.length)}?`,
    message: describeDeletion(storyIds.length, await countStoryRecords(database, storyIds)),
  };
}

/** Asks for confirmation, naming what goes with the stories, and then deletes them with Undo. */
export function DeleteStoriesSheet({ storyIds, onClose, onDeleted }: DeleteStoriesSheetProps) {
  const deleteStories = useDeleteStories();
  const { data: prompt = GENERAL_PROMPT, isFetched } = useLocalQuery({
    queryKey: ['deletionPrompt', storyIds],
    topics: [],
    queryFn: (core) => loadPrompt(core, storyIds ?? []),
    enabled: storyIds !== null,
    gcTime: 0,
    // Keeps the text while the sheet closes.
    placeholderData: keepPreviousData,
  });

  return (
    <ConfirmSheet
      {...prompt}
      isOpen={storyIds !== null && isFetched}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => storyIds !== null && deleteStories(storyIds, { onSuccess: onDeleted })}
      onClose={onClose}
    />
  );
}
