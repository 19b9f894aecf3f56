import { formatStoryCount } from '@tuckleaf/domain/format';
import { Badge, getButtonClassName } from '@tuckleaf/web-ui';
import { CloudCheck, CloudOff, RefreshCw } from 'lucide-react';
import { useEffect } from 'react';

import type { Overview } from '../messages/replies';
import { useCommand } from './queries';
import { SignOutButton } from './SignOutButton';

function SyncBadge({ overview, isSyncing }: { overview: Overview; isSyncing: boolean }) {
  const { hasSyncFailed, queuedStoryCount, refusedStoryCount } = overview;
  if (hasSyncFailed) {
    const label =
      queuedStoryCount > 0 ? `Offline · ${formatStoryCount(queuedStoryCount)} waiting` : 'Offline';
    return <Badge icon={CloudOff} tone="warning" label={label} />;
  }
  if (isSyncing || queuedStoryCount > 0) {
    return <Badge icon={RefreshCw} tone="muted" label="Syncing" />;
  }
  if (refusedStoryCount > 0) {
    return (
      <Badge
        icon={CloudOff}
        tone="warning"
        label={`${formatStoryCount(refusedStoryCount)} not synced`}
      />
    );
  }
  return <Badge icon={CloudCheck} tone="success" label="Synced" />;
}

export function AccountFooter({ overview }: { overview: Overview }) {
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
      <SignOutButton overview={overview} />
    </footer>
  );
}
