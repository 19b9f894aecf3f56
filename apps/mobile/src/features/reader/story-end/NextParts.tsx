import { listNextSeriesParts, type NextSeriesPart } from '@tuckleaf/core/reading';
import { formatSeriesEntry } from '@tuckleaf/domain/format';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { Layers } from 'lucide-react-native';

import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';

function describePart({ seriesName, part, isAfterGap, hasFile }: NextSeriesPart): string {
  return [
    formatSeriesEntry({ name: seriesName, part }),
    isAfterGap && "The part before it isn't in your library",
    !hasFile && 'File not on this device',
  ]
    .filter(Boolean)
    .join('. ');
}

interface NextPartsProps {
  storyId: string;
  onOpenPart: (part: NextSeriesPart) => void;
}

/** The next part of each series of `storyId` that is in the library. */
export function NextParts({ storyId, onOpenPart }: NextPartsProps) {
  const { data: parts } = useLocalQuery({
    queryKey: ['nextSeriesParts', storyId],
    topics: ['stories'],
    gcTime: 0,
    queryFn: (core) => listNextSeriesParts(core.database, storyId),
  });
  if (!parts?.length) return null;

  return (
    <Section title="Next in the series">
      <RowCard>
        {parts.map((part) => (
          <ListRow
            key={part.seriesName}
            label={part.title}
            description={describePart(part)}
            icon={Layers}
            onPress={() => onOpenPart(part)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
