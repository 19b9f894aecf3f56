import type { SyncAccount } from '@tuckleaf/core/sync';
import { Notice } from '@tuckleaf/web-ui';

import { SignOutButton } from './SignOutButton';
import { useUnsentWork } from './useUnsentWork';

export function ExpiredSessionNotice({
  account,
  pendingEmail,
}: {
  account: SyncAccount;
  pendingEmail: string | null;
}) {
  const unsentWork = useUnsentWork();

  if (pendingEmail !== null && pendingEmail !== account.email) {
    return (
      <Notice tone="warning" title="This is a different account">
        Signing in removes the library of {account.email} from this browser
        {unsentWork && `, with ${unsentWork}`}.
      </Notice>
    );
  }
  return (
    <div className="stack">
      <Notice title="Your session has ended">
        Sign in as {account.email} to continue.
        {unsentWork && ` This browser has kept ${unsentWork}.`}
      </Notice>
      <SignOutButton variant="secondary" size="compact" />
    </div>
  );
}
