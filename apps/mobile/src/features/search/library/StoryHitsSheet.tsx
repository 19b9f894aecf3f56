import type { StoryMatch, TextHit } from '@tuckleaf/core/text-search';

import { Sheet, type SheetProps } from '../../../components/Sheet';
import { StoryHitList } from '../StoryHitList';
import { useStoryHits } from '../useStoryHits';

interface StoryHitsSheetProps
  extends StoryMatch, Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
  onOpenHit: (hit: TextHit) => void;
}

export function StoryHitsSheet({ story, search, onOpenHit, ...props }: StoryHitsSheetProps) {
  return (
    <Sheet {...props} title={story.title} size="full">
      <StoryHitList results={useStoryHits(search)} onOpenHit={onOpenHit} />
    </Sheet>
  );
}
