import { useMutationState, useQuery } from '@tanstack/react-query';
import { Notice, Switch, Wordmark } from '@tuckleaf/web-ui';

import { AccountFooter } from './AccountFooter';
import { CurrentPage } from './CurrentPage';
import { overviewQuery, useCommand } from './queries';
import { SignIn } from './SignIn';
import { SignOutButton } from './SignOutButton';

export function Popup() {
  const { data: overview, isError } = useQuery(overviewQuery);
  const command = useCommand();
  const latestMutationStatus = useMutationState({ select: ({ state }) => state.status }).at(-1);

  return (
    <>
      <header className="bar">
        <Wordmark />
        {overview?.email && (
          <Switch
            label="Pause tracking"
            isChecked={overview.isPaused}
            onChange={(isPaused) => command.mutate({ type: 'setPaused', isPaused })}
          />
        )}
        {overview?.expiredAccount && <SignOutButton overview={overview} />}
      </header>
      <main className="stack">
        {isError && (
          <Notice tone="error" title="Couldn’t open your library">
            Check that this computer has free space, then restart the browser.
          </Notice>
        )}
        {latestMutationStatus === 'error' && (
          <Notice tone="error" title="That didn’t work">
            Reload the page and try again.
          </Notice>
        )}
        {overview &&
          (overview.email ? (
            <CurrentPage isPaused={overview.isPaused} />
          ) : (
            <SignIn overview={overview} />
          ))}
      </main>
      {overview?.email && <AccountFooter overview={overview} />}
    </>
  );
}
