import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { test as base, expect, type Page } from '@playwright/test';

import { connectPage, DEFAULT_PRESENTATION, writeDocument } from '../../../dev/page-host';
import {
  createReaderBridge,
  type Presentation,
  type ReaderBridge,
  type ReaderLocation,
  type StateCommand,
  type TextPosition,
} from '../../../src';
import { installPageTools } from './page-tools';
import type { TestStory } from './stories';

const POLL_OPTIONS = { intervals: [10] };

/** Drives the built document through the app's real bridge, and records what the app is told. */
async function createReaderDriver(page: Page, documentUrl: string) {
  const received = {
    locations: [] as ReaderLocation[],
    selections: [],
    highlightIds: [],
    linkOrigins: [],
    externalUrls: [],
    images: [],
    errors: [],
    centerPressCount: 0,
    turnPastEndCount: 0,
  };
  let bridge: ReaderBridge;
  let presentation: Presentation;

  const listeners = {
    onLocationChange: (location) => received.locations.push(location),
    onSelectionChange: (selection) => received.selections.push(selection),
    onHighlightPress: (highlightId) => received.highlightIds.push(highlightId),
    onInternalLinkFollow: (origin) => received.linkOrigins.push(origin),
    onExternalLinkPress: (url) => received.externalUrls.push(url),
    onImagePress: (image) => received.images.push(image),
    onError: (error) => received.errors.push(error),
    onTurnPastEnd: () => received.turnPastEndCount++,
    onCenterPress: () => received.centerPressCount++,
  };
  await page.addInitScript(installPageTools);
  const postMessage = await connectPage(page, (message) =>
    bridge.receiveMessage(message, { postMessage, listeners }),
  );

  /** Runs `act`, and returns the first location with `cause` that is reported after it starts. */
  async function waitForMove(cause: ReaderLocation['cause'], act: () => unknown) {
    const startIndex = received.locations.length;
    const findMove = () =>
      received.locations.slice(startIndex).find((move) => move.cause === cause);
    await act();
    await expect.poll(findMove, POLL_OPTIONS).toBeDefined();
    return findMove();
  }

  function setPresentation(changes: Partial<Presentation>) {
    presentation = { ...presentation, ...changes };
    bridge.setState({ type: 'setPresentation', presentation });
  }

  return {
    /** The live text, without the copy that a page turn animates. */
    text: page.getByRole('main'),
    received,
    postMessage,
    setPresentation,
    waitForMove,
    getLocation: () => received.locations.at(-1),
    sendAction: (command) => bridge.sendAction(command),
    setState: (command) => bridge.setState(command),
    getVisibleText: (): Promise<string> => page.evaluate(() => window.tools.getVisibleText()),

    /** Opens `story`, by default at the start of its first chapter. */
    async open(
      story: TestStory,
      options: Partial<Presentation> & {
        position?: TextPosition;
        stateCommands?: StateCommand[];
      } = {},
    ) {
      const { position = story.getPosition(0), stateCommands = [], ...changes } = options;
      bridge?.disconnect();
      if (bridge) await page.goto('about:blank');
      bridge = createReaderBridge(story, position);
      setPresentation({ ...DEFAULT_PRESENTATION, ...changes });
      stateCommands.forEach(bridge.setState);
      return waitForMove('open', () => page.goto(documentUrl));
    },

    /** Resolves once the document has applied `changes`, which must affect the layout. */
    async restyle(changes: Partial<Presentation>) {
      const readRootTag = () => page.evaluate(() => document.documentElement.cloneNode().outerHTML);
      const rootTag = await readRootTag();
      await waitForMove('layout', () => setPresentation(changes));
      await expect.poll(readRootTag, POLL_OPTIONS).not.toBe(rootTag);
    },

    turnPage: (direction = 'forward') =>
      waitForMove('turn', () => bridge.sendAction({ type: 'turnPage', direction })),

    readPages: (direction: string, finalSectionIndex: number) =>
      page.evaluate(
        (parameters) => window.tools.readPages(...parameters),
        [received.locations.at(-1), direction, finalSectionIndex],
      ),

    async selectText(firstText: string, lastText = firstText) {
      const selectionCount = received.selections.length;
      await page.evaluate((texts) => window.tools.selectText(...texts), [firstText, lastText]);
      await expect.poll(() => received.selections[selectionCount], POLL_OPTIONS).toBeTruthy();
      return received.selections[selectionCount];
    },
  };
}

export const test = base.extend<
  { reader: Awaited<ReturnType<typeof createReaderDriver>> },
  { documentUrl: string }
>({
  // The document is loaded from files, as it is on a phone.
  documentUrl: [
    async ({ browserName }, use, { project, workerIndex }) => {
      const directory = path.join(project.outputDir, `${browserName}-document-${workerIndex}`);
      await use(pathToFileURL(await writeDocument(directory)).href);
    },
    { scope: 'worker' },
  ],

  reader: async ({ page, documentUrl }, use) => {
    const reader = await createReaderDriver(page, documentUrl);
    page.on('pageerror', (error) => reader.received.errors.push(error));
    await use(reader);
    expect(reader.received.errors).toEqual([]);
  },
});

export { expect };
