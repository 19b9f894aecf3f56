import { getValueKey, type TagSection } from '@tuckleaf/domain/filters';
import { ChevronDown, ChevronUp } from 'lucide-react-native';
import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { ChipSection } from '../../components/ChipSection';
import { useShowInLibrary } from '../library/useShowInLibrary';

const COLLAPSED_TAG_COUNT = 30;

export function StoryTagSection({ title, tags }: TagSection) {
  const [isExpanded, setIsExpanded] = useState(false);
  const showInLibrary = useShowInLibrary();
  const shownTags = isExpanded ? tags : tags.slice(0, COLLAPSED_TAG_COUNT);

  return (
    <ChipSection title={title}>
      {shownTags.map((tag) => (
        <Chip
          key={getValueKey(tag)}
          label={tag.value}
          labelContext="show in library"
          onPress={() => showInLibrary(tag)}
        />
      ))}
      {tags.length > COLLAPSED_TAG_COUNT && (
        <Chip
          label={isExpanded ? 'Show fewer' : `Show all ${tags.length}`}
          labelContext={title}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChipSection>
  );
}
