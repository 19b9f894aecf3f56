import type { StoryMetadata } from '@tuckleaf/domain';
import { buildWorkUrl } from '@tuckleaf/domain/archive';
import { formatSeriesEntry } from '@tuckleaf/domain/format';
import { showToast } from '@tuckleaf/state/toast-store';
import { ArrowUpRight, Globe, Layers } from 'lucide-react-native';

import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { usePlatform } from '../../state/usePlatform';
import { useShowInLibrary } from '../library/useShowInLibrary';

/** The story's series, and the link to its page on the archive. */
export function StoryLinks({ story: { series, sourceWorkId } }: { story: StoryMetadata }) {
  const { systemActions } = usePlatform();
  const showInLibrary = useShowInLibrary();
  if (series.length === 0 && sourceWorkId === null) return null;

  const openWork = (workId: string) =>
    void systemActions
      .openUrl(buildWorkUrl(workId))
      .catch(() => showToast({ message: "Couldn't open a browser on this device." }));

  return (
    <RowCard>
      {series.map((entry) => (
        <ListRow
          key={entry.name}
          label={formatSeriesEntry(entry)}
          icon={Layers}
          onPress={() => showInLibrary({ facet: 'series', value: entry.name })}
        />
      ))}
      {sourceWorkId !== null && (
        <ListRow
          label="Open the work in your browser"
          role="link"
          icon={Globe}
          accessory={<Icon icon={ArrowUpRight} size={18} tone="textMuted" />}
          onPress={() => openWork(sourceWorkId)}
        />
      )}
    </RowCard>
  );
}
