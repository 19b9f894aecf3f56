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
  const decorate = controller?.decorate ?? updateSegmentOptions;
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
      return decorate({ highlights: instruction.highlights });
    case 'setTransientMark':
      return decorate({ transientMark: instruction.range });
    case 'setNameReplacements':
      return decorate({ nameReplacements: instruction.replacements });
    default:
      return controller?.performAction(instruction);
  }
});

postEvent({ type: 'ready' });
