import { formatStoryCount } from '@tuckleaf/domain/format';
import { ConfirmDialog, IconButton } from '@tuckleaf/web-ui';
import { LogOut } from 'lucide-react';
import { useState } from 'react';

import type { Overview } from '../messages/replies';
import { sendCommand } from './queries';

export function SignOutButton({ overview }: { overview: Overview }) {
  const unsentStoryCount = overview.queuedStoryCount + overview.refusedStoryCount;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton label="Sign out" icon={LogOut} onClick={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          confirmLabel="Sign out"
          confirmVariant={unsentStoryCount > 0 ? 'danger' : 'primary'}
          onConfirm={() => sendCommand({ type: 'signOut' })}
          onClose={() => setIsConfirming(false)}
        >
          <p>
            {unsentStoryCount > 0
              ? `Your changes to ${formatStoryCount(unsentStoryCount)} haven’t synced, and will be lost.`
              : 'Your library stays in your account, and is removed from this extension.'}
          </p>
        </ConfirmDialog>
      )}
    </>
  );
}
