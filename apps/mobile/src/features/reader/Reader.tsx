import type { OpenedStory } from '@tuckleaf/core/reading';

import type { ReaderTarget } from '../../navigation/types';
import { FurtherAheadNotice } from '../account/FurtherAheadNotice';
import { AnnotationEditorProvider } from '../annotations/AnnotationEditorProvider';
import { StorySearch } from '../search/story/StorySearch';
import { BottomBar } from './bars/BottomBar';
import { LoadFailureNotice } from './bars/LoadFailureNotice';
import { NewVersionNotice } from './bars/NewVersionNotice';
import { PageOverlay } from './bars/PageOverlay';
import { TopBar } from './bars/TopBar';
import { DisplaySheet } from './display/DisplaySheet';
import { useKeepAwake } from './display/useKeepAwake';
import { NamesSheet } from './names/NamesSheet';
import { ReadAloudProvider } from './read-aloud/ReadAloudProvider';
import { ContentsSheet } from './sheets/ContentsSheet';
import { NotesSheet } from './sheets/NotesSheet';
import { ReaderContext } from './state/useReader';
import { useReaderController } from './state/useReaderController';
import { StoryEndSheet } from './story-end/StoryEndSheet';
import { StoryText } from './StoryText';

interface ReaderProps {
  opened: OpenedStory;
  target: ReaderTarget | undefined;
  /** Opens the same target again. */
  onRetry: () => void;
  /** Opens the story's current version at the saved position. */
  onOpenCurrentVersion: () => void;
}

/**
 * Composes the Reader. A feature adds a button to the top bar, a notice over the page or a sheet,
 * and reaches the content, position, jumps and marks through `useReader` and `useReaderState`.
 */
export function Reader({ opened, target, onRetry, onOpenCurrentVersion }: ReaderProps) {
  const controller = useReaderController(opened, target);
  const { content, isReadOnly, focusText } = controller;
  useKeepAwake();

  const notices = (
    <>
      {!isReadOnly && <NewVersionNotice onReopen={onOpenCurrentVersion} />}
      {!isReadOnly && <FurtherAheadNotice />}
      <LoadFailureNotice onReopen={onRetry} />
    </>
  );

  return (
    <ReaderContext value={controller}>
      <AnnotationEditorProvider version={content} onClosed={focusText}>
        <ReadAloudProvider>
          <StorySearch>
            <TopBar />
          </StorySearch>
          <PageOverlay notices={notices}>
            <StoryText />
          </PageOverlay>
          <BottomBar />
        </ReadAloudProvider>
        <ContentsSheet />
        <NotesSheet />
        <DisplaySheet />
        <NamesSheet />
        <StoryEndSheet />
      </AnnotationEditorProvider>
    </ReaderContext>
  );
}
