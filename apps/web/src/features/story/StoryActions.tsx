import type { Story } from '@tuckleaf/domain';
import { useDraftStore } from '@tuckleaf/state/annotations/useNoteDrafts';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Button, ConfirmDialog, IconButton } from '@tuckleaf/web-ui';
import { ChevronLeft, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useLocation, useNavigate } from 'react-router';

import { PATHS } from '../../paths';
import { deleteStory } from '../../services/story-deletion';
import styles from './Story.module.css';

export function StoryActions({ story }: { story: Story }) {
  const navigate = useNavigate();
  const { removeStoryDrafts, saveDraft } = useDraftStore();
  const isFromLibrary = useLocation().state === 'fromLibrary';
  const [isConfirming, setIsConfirming] = useState(false);
  const returnToLibrary = () => void (isFromLibrary ? navigate(-1) : navigate(PATHS.library));

  async function promptForUndo(): Promise<boolean> {
    const drafts = removeStoryDrafts([story.id]);
    returnToLibrary();
    const isUndone = await new Promise<boolean>((resolve) =>
      showToast({
        message: 'Story deleted',
        action: { label: 'Undo', onPress: () => resolve(true) },
        onExpire: () => resolve(false),
      }),
    );
    if (isUndone) drafts.forEach(saveDraft);
    return isUndone;
  }
  const deletion = useLocalMutation((core) => deleteStory(core, story.id, promptForUndo));

  function confirmDeletion() {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <div className={styles.actions}>
      <Button variant="plain" size="compact" icon={ChevronLeft} onClick={returnToLibrary}>
        Back to library
      </Button>
      <IconButton label="Delete story" icon={Trash2} onClick={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this story?"
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        >
          <p>
            This deletes <strong>{story.title}</strong> from your synced library, with its notes,
            highlights and reading progress.
          </p>
          <p>A phone that has the story&apos;s file keeps its own copy of everything.</p>
        </ConfirmDialog>
      )}
    </div>
  );
}
