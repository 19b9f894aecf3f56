import { act, waitFor } from '@testing-library/react-native';

import { renderShortStory } from './render-reader';

/** Opens the short story, with helpers that drive the speech stand-in. */
export async function renderReadAloud(options = {}) {
  const reader = await renderShortStory(options);
  const { speech } = reader.device;
  const expectSpeaking = (text) => waitFor(() => expect(speech.getCurrentText()).toBe(text));
  const finishUtterance = () => act(async () => speech.finishUtterance());

  async function finishUntil(text) {
    await waitFor(() => expect(speech.getCurrentText()).not.toBeNull());
    if (speech.getCurrentText() === text) return;
    await finishUtterance();
    await finishUntil(text);
  }

  return {
    ...reader,
    speech,
    expectSpeaking,
    finishUtterance,
    finishUntil,
    async startAndReach(text) {
      await reader.pressControl('Read aloud');
      await finishUntil(text);
    },
  };
}
