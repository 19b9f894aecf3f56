import { NewerSchemaError } from '@tuckleaf/core';

import { ErrorState } from '../../components/ErrorState';
import { Screen, ScrollContent } from '../../components/Screen';
import { RescueButton } from '../backup/RescueButton';

export function StartupFailure({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const message =
    error instanceof NewerSchemaError
      ? 'It was saved by a newer version of Tuckleaf. Update the app to open it. Nothing has been changed or deleted.'
      : 'Nothing has been changed or deleted. Check that the phone has free storage, then try again.';
  return (
    <Screen>
      <ScrollContent>
        <ErrorState title="Couldn't open your library" message={message} onRetry={onRetry}>
          <RescueButton />
        </ErrorState>
      </ScrollContent>
    </Screen>
  );
}
