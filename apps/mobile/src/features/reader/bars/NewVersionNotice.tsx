import { findCurrentVersion } from '@tuckleaf/core/versions';
import { describeChange } from '@tuckleaf/domain/changes';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { Sparkles } from 'lucide-react-native';
import { useState } from 'react';

import { useReader } from '../state/useReader';
import { ReaderNotice } from './ReaderNotice';

/** Offers the version that became current while the Reader was open. */
export function NewVersionNotice({ onReopen }: { onReopen: () => void }) {
  const { content, suspendTracking } = useReader();
  const [dismissedVersionId, setDismissedVersionId] = useState<string | null>(null);
  const { data: version } = useLocalQuery({
    queryKey: ['readerCurrentVersion', content.versionId],
    topics: ['versions'],
    gcTime: 0,
    queryFn: (core) => findCurrentVersion(core.database, content.storyId),
  });

  if (!version || version.id === content.versionId || version.id === dismissedVersionId) {
    return null;
  }
  const change = version.previousVersionId === content.versionId ? version.change : null;
  return (
    <ReaderNotice
      icon={Sparkles}
      title="This story was updated"
      description={change ? describeChange(change) : 'Your place and notes carry over.'}
      dismissAction={{ label: 'Later', onPress: () => setDismissedVersionId(version.id) }}
      primaryAction={{
        label: 'Open new version',
        onPress: () => void suspendTracking().then(onReopen),
      }}
    />
  );
}
