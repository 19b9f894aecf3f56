import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { Screen, ScrollContent } from '../components/Screen';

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

/** A navigator's `screenLayout`: it confines a rendering error to the screen that threw it. */
export function renderInErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
