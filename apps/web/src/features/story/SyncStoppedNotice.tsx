import { includeStories } from '@tuckleaf/core/sync';
import { FREE_LIMIT_MESSAGE } from '@tuckleaf/domain/account';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Button, Notice } from '@tuckleaf/web-ui';
import { CloudOff } from 'lucide-react';

/** For a story beyond the free limit, or one that was deleted elsewhere while it had unsent edits. */
export function SyncStoppedNotice({ storyId }: { storyId: string }) {
  const inclusion = useLocalMutation((core) => includeStories(core, [storyId]), {
    onSuccess({ refusedCount }) {
      if (refusedCount > 0) showToast({ message: FREE_LIMIT_MESSAGE });
    },
  });

  const action = (
    <Button variant="secondary" size="compact" onClick={() => inclusion.mutate()}>
      Include in sync
    </Button>
  );
  return (
    <Notice tone="warning" icon={CloudOff} title="This story isn't syncing" action={action}>
      Include it to edit it here, and to send any changes that only this browser has.
    </Notice>
  );
}
