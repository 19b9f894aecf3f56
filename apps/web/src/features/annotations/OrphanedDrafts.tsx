import { describeNoteTarget } from '@tuckleaf/state/annotations/annotation-text';
import { getDraftKey, useStoryDrafts } from '@tuckleaf/state/annotations/useNoteDrafts';
import { Button, TextArea } from '@tuckleaf/web-ui';
import { clsx } from 'clsx';

import styles from './Annotations.module.css';
import { useDiscardDraft } from './useDiscardDraft';

/** Shows the unsaved notes of a story that has left the library, so that they can be copied. */
export function OrphanedDrafts({ storyId }: { storyId: string }) {
  const discardDraft = useDiscardDraft();
  return useStoryDrafts(storyId).map((draft) => (
    <div key={getDraftKey(draft)} className={clsx('stack', styles.orphanedDraft)}>
      <TextArea
        readOnly
        label={`${describeNoteTarget(draft.target)} that you were writing`}
        rows={5}
        dir="auto"
        value={draft.body}
      />
      <Button variant="secondary" size="compact" onClick={() => discardDraft(draft)}>
        Discard
      </Button>
    </div>
  ));
}
