import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { Screen, ScrollContent } from '../components/Screen';
import { ScreenFocusContext } from '../components/screen-focus';

function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollContent>
        <ErrorState title="This screen ran into a problem" onRetry={resetErrorBoundary}>
          {navigation.canGoBack() && (
            <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          )}
        </ErrorState>
      </ScrollContent>
    </Screen>
  );
}

/** Provides the screen's focus, and confines a rendering error to the screen that threw it. */
function ScreenLayout({ children }: { children: ReactNode }) {
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>
    </ScreenFocusContext>
  );
}

/** A navigator's `screenLayout`, which it calls as a function and not as a component. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}
