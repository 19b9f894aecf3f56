import { ActivityIndicator } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { describeLoadError } from './load-error-text';

/** What the Reader shows while a story is opening, or when `error` prevented it. */
export function ReaderFallback({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { palette } = useTheme();
  return (
    <>
      <ScreenHeader />
      {error ? (
        <ScrollContent>
          <ErrorState {...describeLoadError(error)} onRetry={onRetry} />
        </ScrollContent>
      ) : (
        <ActivityIndicator
          aria-label="Opening story"
          color={palette.textMuted}
          style={layout.fill}
        />
      )}
    </>
  );
}
