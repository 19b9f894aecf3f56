import { formatStoryCount } from '@tuckleaf/domain/format';
import { Badge, ConfirmDialog, getButtonClassName, IconButton } from '@tuckleaf/web-ui';
import { CloudCheck, CloudOff, LogOut, RefreshCw } from 'lucide-react';
import { useEffect, useState } from 'react';

import type { Overview } from '../messages/replies';
import { sendCommand, useCommand } from './queries';

function SyncBadge({ overview, isSyncing }: { overview: Overview; isSyncing: boolean }) {
  const { hasSyncFailed, queuedStoryCount, refusedStoryCount } = overview;
  if (hasSyncFailed) {
    const label =
      queuedStoryCount > 0 ? `Offline · ${formatStoryCount(queuedStoryCount)} waiting` : 'Offline';
    return <Badge icon={CloudOff} tone="warning" label={label} />;
  }
  if (isSyncing || queuedStoryCount > 0)
    return <Badge icon={RefreshCw} tone="muted" label="Syncing" />;
  if (refusedStoryCount > 0)
    return (
      <Badge
        icon={CloudOff}
        tone="warning"
        label={`${formatStoryCount(refusedStoryCount)} not synced`}
      />
    );
  return <Badge icon={CloudCheck} tone="success" label="Synced" />;
}

export function AccountFooter({ overview }: { overview: Overview }) {
  const unsentStoryCount = overview.queuedStoryCount + overview.refusedStoryCount;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useCommand();
  useEffect(() => mutate({ type: 'synchronize' }), [mutate]);

  return (
    <footer className="bar">
      <div className="grow account">
        <p className="text-small text-muted truncate">{overview.email}</p>
        <SyncBadge overview={overview} isSyncing={isPending} />
      </div>
      <a
        href={`${overview.serverUrl}/`}
        target="_blank"
        rel="noreferrer"
        className={getButtonClassName({ variant: 'plain', size: 'compact' })}
      >
        Open library
      </a>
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
    </footer>
  );
}
