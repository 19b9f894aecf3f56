import { act, screen, waitFor } from '@testing-library/react-native';

import { renderAccount } from '../support/render-account';

const TITLE = 'Further ahead on another device';

/** Opens chapter 2, and then receives a position in chapter 4. */
async function renderOffer() {
  const app = await renderAccount();
  const moveTo = (sectionIndex, textOffset) =>
    act(async () => app.device.readerHost.moveTo({ sectionIndex, textOffset }));
  await app.pressControl(/^The Distant Harbour, by/);
  await app.pressControl('Read');
  await screen.findByRole('button', { name: 'Contents' });
  await app.remote.pushPosition(app.storyId, 3);
  await moveTo(2, 300);
  await screen.findByText(TITLE);
  return { ...app, moveTo };
}

test('Stay here overrides the furthest position on the server', async () => {
  const app = await renderOffer();

  await app.pressControl('Stay here');

  await waitFor(async () =>
    expect(await app.remote.pullRecords('progress')).toMatchObject([
      { position: { value: { chapterIndex: 1 } } },
    ]),
  );
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('the offer goes once the reader has passed the position', async () => {
  const app = await renderOffer();

  await app.moveTo(4, 300);

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
