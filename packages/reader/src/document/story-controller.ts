import type { ActionCommand, Presentation, StoryDescription } from '../commands';
import type { TextPosition, TurnDirection } from '../positions';
import type { Decorations } from './content/decorations';
import { toggleDisclosure } from './content/disclosures';
import { listMountedViews, loadViewFont, updateSegmentOptions } from './content/segment-store';
import { flow } from './elements';
import { resumeFocus, watchFocus } from './input/focus';
import { clearSelection, getSelectedDomRange } from './input/selection';
import { watchSelection } from './input/selection-watcher';
import { createTableSwipe } from './input/table-swipe';
import { watchTaps } from './input/taps';
import { createStoryNavigator } from './navigator';
import { applyLayoutSettings, getEffectiveMode, getLayoutKey } from './presentation';
import { createTaskQueue } from './task-queue';

export interface StoryController {
  performAction(action: ActionCommand): void;
  updateDecorations(changes: Partial<Decorations>): void;
  /** Lays the text out again if the presentation or the window's size requires it. */
  updateLayout(): void;
}

function measureSegmentHeights(): string {
  return listMountedViews()
    .map((view) => view.element.offsetHeight)
    .join();
}

/** Displays `story` at `position`, and from then on applies input and commands one at a time. */
export function openStory(
  story: StoryDescription,
  position: TextPosition,
  getPresentation: () => Presentation,
): StoryController {
  const navigator = createStoryNavigator(story, getPresentation);
  const tableSwipe = createTableSwipe();
  const { enqueueTask, enqueueLatestTask } = createTaskQueue();
  let layoutKey = '';

  async function updateLayout() {
    const { font } = getPresentation();
    await Promise.all(listMountedViews().map((view) => loadViewFont(view, font)));
    const presentation = getPresentation();
    if (layoutKey === getLayoutKey(presentation)) return;
    layoutKey = getLayoutKey(presentation);
    applyLayoutSettings(presentation);
    updateSegmentOptions({
      font: presentation.font,
      foldsAuthorNotes: presentation.foldsAuthorNotes,
    });
    await navigator.reflow();
  }

  async function updateDecorations(changes: Partial<Decorations>) {
    const heights = measureSegmentHeights();
    updateSegmentOptions(changes);
    // A mark can also move a line break, since WebKit does not kern across elements.
    if (changes.nameReplacements || heights !== measureSegmentHeights()) await navigator.reflow();
  }

  function turnPage(direction: TurnDirection) {
    enqueueTask(() => navigator.getLayout().turnPage(direction));
  }

  function performAction(action: ActionCommand) {
    switch (action.type) {
      case 'goTo':
        return enqueueLatestTask('jump', () => navigator.goTo(action.position));
      case 'goToLinkTarget':
        return enqueueLatestTask('jump', () =>
          navigator.goToLinkTarget(action.address, action.anchor),
        );
      case 'revealRange':
        return enqueueLatestTask('reveal', () => navigator.revealRange(action.range));
      case 'turnPage':
        clearSelection();
        return turnPage(action.direction);
      case 'moveSwipe':
        if (getSelectedDomRange() || tableSwipe.consumeSwipe(action.swipe)) return;
        return enqueueLatestTask('swipe', () => navigator.getLayout().moveSwipe?.(action.swipe));
      case 'endSwipe': {
        if (tableSwipe.consumeSwipe(action.swipe)) return;
        const isCancelled = action.isCancelled || getSelectedDomRange() !== null;
        return enqueueTask(() => navigator.getLayout().endSwipe?.(action.swipe, isCancelled));
      }
      case 'clearSelection':
        return clearSelection();
      case 'focusText':
        return enqueueTask(() => {
          const viewport = navigator.getViewport();
          if (viewport) resumeFocus(viewport.anchor);
        });
    }
  }

  flow.lang = story.languageTag;
  flow.dir = story.direction;
  const forwardSide = story.direction === 'rtl' ? 'left' : 'right';
  watchFocus();
  watchSelection(navigator.getViewport, () => turnPage('forward'));
  watchTaps({
    hasSideZones: () => getEffectiveMode(getPresentation()) === 'paged',
    onSidePress: (side) => turnPage(side === forwardSide ? 'forward' : 'backward'),
    onDisclosurePress: (details) =>
      enqueueTask(() => {
        toggleDisclosure(details);
        return navigator.reflow();
      }),
  });
  window.addEventListener('resize', () => enqueueTask(updateLayout));
  enqueueTask(updateLayout);
  enqueueTask(() => navigator.goTo(position));

  return {
    performAction,
    updateDecorations: (changes) => enqueueTask(() => updateDecorations(changes)),
    updateLayout: () => enqueueTask(updateLayout),
  };
}
