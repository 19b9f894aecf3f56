import type { Presentation } from '../commands';
import { listenToApp, postEvent } from './channel';
import { updateSegmentOptions } from './content/segment-store';
import { loadFontFaces } from './fonts';
import { applyTheme } from './presentation';
import { openStory, type StoryController } from './story-controller';

let presentation: Presentation | null = null;
let controller: StoryController | null = null;

function getPresentation(): Presentation {
  if (!presentation) throw new Error('The app must send setPresentation before open.');
  return presentation;
}

listenToApp((instruction) => {
  const updateDecorations = controller?.updateDecorations ?? updateSegmentOptions;
  switch (instruction.type) {
    case 'open':
      controller = openStory(instruction.story, instruction.position, getPresentation);
      return;
    case 'setPresentation':
      presentation = instruction.presentation;
      applyTheme(presentation.theme);
      if (controller) controller.updateLayout();
      else void loadFontFaces(presentation.font, null);
      return;
    case 'setHighlights':
      return updateDecorations({ highlights: instruction.highlights });
    case 'setTransientMark':
      return updateDecorations({ transientMark: instruction.range });
    case 'setNameReplacements':
      return updateDecorations({ nameReplacements: instruction.replacements });
    default:
      return controller?.performAction(instruction);
  }
});

postEvent({ type: 'ready' });
