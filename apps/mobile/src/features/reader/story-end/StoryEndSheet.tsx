import { StackActions, useNavigation } from '@react-navigation/native';
import type { NextSeriesPart } from '@tuckleaf/core/reading';
import { useStoryDetails } from '@tuckleaf/state/library/useStoryDetails';
import { Heart } from 'lucide-react-native';
import { useRef } from 'react';

import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { RatingPicker } from '../../story/RatingPicker';
import { WorkLinkRow } from '../../story/WorkLinkRow';
import { useReaderSheet } from '../sheets/useReaderSheet';
import { useReader } from '../state/useReader';
import { NextParts } from './NextParts';

export function StoryEndSheet() {
  const navigation = useNavigation();
  const sheet = useReaderSheet('storyEnd');
  const isInProgress = useReader().story.isComplete === false;
  const chosenPart = useRef<NextSeriesPart>(null);

  /** The next part replaces this Reader, so the sheet must have left the screen first. */
  function handleClosed() {
    if (!chosenPart.current) return sheet.onClosed?.();
    const { storyId, hasFile } = chosenPart.current;
    navigation.dispatch(StackActions.replace(hasFile ? 'Reader' : 'StoryDetails', { storyId }));
  }

  return (
    <Sheet {...sheet} title={isInProgress ? "You're caught up" : 'The end'} onClosed={handleClosed}>
      <StoryEndOffers
        isInProgress={isInProgress}
        onOpenPart={(part) => {
          chosenPart.current = part;
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}

interface StoryEndOffersProps {
  isInProgress: boolean;
  onOpenPart: (part: NextSeriesPart) => void;
}

function StoryEndOffers({ isInProgress, onOpenPart }: StoryEndOffersProps) {
  const { story: openedStory } = useReader();
  const story = useStoryDetails(openedStory.id).data ?? openedStory;
  return (
    <>
      <AppText tone="textMuted">
        {isInProgress
          ? `That is all of ${story.title} so far. Import its next update, and you will carry on from the first new chapter.`
          : `You have reached the end of ${story.title}.`}
      </AppText>
      <RowCard>
        <RatingPicker story={story} />
      </RowCard>
      {story.sourceWorkId !== null && (
        <RowCard>
          <WorkLinkRow
            workId={story.sourceWorkId}
            label="Leave kudos or a comment"
            description="Opens the work in your browser"
            icon={Heart}
          />
        </RowCard>
      )}
      <NextParts storyId={story.id} onOpenPart={onOpenPart} />
    </>
  );
}
