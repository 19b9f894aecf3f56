import { TriangleAlert } from 'lucide-react-native';

import { describeLoadError } from '../load-error-text';
import { useReader, useReaderState } from '../state/useReader';
import { ReaderNotice } from './ReaderNotice';

export function LoadFailureNotice({ onReopen }: { onReopen: () => void }) {
  const { store, retryLoad } = useReader();
  const loadFailure = useReaderState((state) => state.loadFailure);
  const hasDisplayedText = useReaderState((state) => state.location !== null);
  if (!loadFailure) return null;

  const { title, message } = describeLoadError(loadFailure.error);
  return (
    <ReaderNotice
      icon={TriangleAlert}
      title={title}
      description={message}
      dismissAction={{ label: 'Dismiss', onPress: () => store.setState({ loadFailure: null }) }}
      primaryAction={{ label: 'Try again', onPress: hasDisplayedText ? retryLoad : onReopen }}
    />
  );
}
