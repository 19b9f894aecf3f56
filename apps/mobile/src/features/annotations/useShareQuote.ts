import { findStory } from '@tuckleaf/core/stories';
import type { Highlight } from '@tuckleaf/domain';
import { formatSharedQuote } from '@tuckleaf/domain/notebook';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

import { usePlatform } from '../../state/usePlatform';

type StoryQuote = Pick<Highlight, 'storyId' | 'quote'>;

/** Opens the system's share sheet with a quote and its story's title, authors and link. */
export function useShareQuote(): (storyQuote: StoryQuote) => void {
  const { systemActions } = usePlatform();
  return useLocalMutation(
    async (core, { storyId, quote }: StoryQuote) => {
      const story = await findStory(core.database, storyId);
      if (story) await systemActions.shareText(formatSharedQuote(quote, story));
    },
    { meta: { errorMessage: "Couldn't share the quote. Try again." } },
  ).mutate;
}
