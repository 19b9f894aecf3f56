import type { OpenedStory } from '@tuckleaf/core/reading';
import { List, Search, StickyNote, Type } from 'lucide-react-native';

import type { ReaderTarget } from '../../navigation/types';
import { FurtherAheadNotice } from '../account/FurtherAheadNotice';
import { AnnotationEditorProvider } from '../annotations/AnnotationEditorProvider';
import { StorySearch } from '../search/story/StorySearch';
import { Footer } from './bars/Footer';
import { LoadFailureNotice } from './bars/LoadFailureNotice';
import { NewVersionNotice } from './bars/NewVersionNotice';
import { PageOverlay } from './bars/PageOverlay';
import { TopBar } from './bars/TopBar';
import { TopBarActions } from './bars/TopBarActions';
import { DisplaySheet } from './display/DisplaySheet';
import { useKeepAwake } from './display/useKeepAwake';
import { ContentsSheet } from './sheets/ContentsSheet';
import { NotesSheet } from './sheets/NotesSheet';
import { ReaderContext } from './state/useReader';
import { useReaderController } from './state/useReaderController';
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
  const { content, isReadOnly, openSheet, focusText } = controller;
  useKeepAwake();

  const actions = [
    { label: 'Search', icon: Search, priority: 3, onPress: () => openSheet('search') },
    { label: 'Contents', icon: List, priority: 6, onPress: () => openSheet('contents') },
    ...(isReadOnly
      ? []
      : [{ label: 'Notes', icon: StickyNote, priority: 4, onPress: () => openSheet('notes') }]),
    { label: 'Display', icon: Type, priority: 5, onPress: () => openSheet('display') },
  ];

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
        <StorySearch>
          <TopBar>
            <TopBarActions actions={actions} />
          </TopBar>
        </StorySearch>
        <PageOverlay notices={notices}>
          <StoryText />
        </PageOverlay>
        <Footer />
        <ContentsSheet />
        <NotesSheet />
        <DisplaySheet />
      </AnnotationEditorProvider>
    </ReaderContext>
  );
}
