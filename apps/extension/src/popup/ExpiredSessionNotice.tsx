import { formatStoryCount } from '@tuckleaf/domain/format';
import { Notice } from '@tuckleaf/web-ui';

import type { Overview } from '../messages/replies';

export function ExpiredSessionNotice({ overview }: { overview: Overview }) {
  const { serverUrl, pendingEmail, expiredAccount } = overview;
  if (!expiredAccount) return null;
  const unsentStoryCount = overview.queuedStoryCount + overview.refusedStoryCount;
  const unsentStories = formatStoryCount(unsentStoryCount);

  const isOtherAccount =
    serverUrl !== expiredAccount.serverUrl ||
    (pendingEmail !== null && pendingEmail !== expiredAccount.email);
  if (isOtherAccount && unsentStoryCount > 0) {
    return (
      <Notice tone="warning" title="This is a different account">
        Signing in discards the unsynced changes that {expiredAccount.email} made to {unsentStories}
        .
      </Notice>
    );
  }
  if (isOtherAccount || pendingEmail !== null) return null;
  return (
    <Notice tone="warning" title="Your session has ended">
      Sign in as {expiredAccount.email} to{' '}
      {unsentStoryCount > 0 ? `sync your changes to ${unsentStories}` : 'keep tracking'}.
    </Notice>
  );
}
