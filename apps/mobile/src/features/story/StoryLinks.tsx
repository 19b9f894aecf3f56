import type { StoryMetadata } from '@tuckleaf/domain';
import { formatSeriesEntry } from '@tuckleaf/domain/format';
import { Globe, Layers } from 'lucide-react-native';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useShowInLibrary } from '../library/useShowInLibrary';
import { WorkLinkRow } from './WorkLinkRow';

/** The story's series, and the link to its page on the archive. */
export function StoryLinks({ story: { series, sourceWorkId } }: { story: StoryMetadata }) {
  const showInLibrary = useShowInLibrary();
  if (series.length === 0 && sourceWorkId === null) return null;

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
        <WorkLinkRow workId={sourceWorkId} label="Open the work in your browser" icon={Globe} />
      )}
    </RowCard>
  );
}
