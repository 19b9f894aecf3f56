import { expect } from '@playwright/test';

import type { PreviewApp } from './preview-app';

const FRAME_SELECTOR = 'iframe[title="Story text"]';

/** Drives the Reader. */
export class ReaderPage {
  constructor(readonly app: PreviewApp) {}

  get frame() {
    return this.app.page.frameLocator(FRAME_SELECTOR);
  }

  get text() {
    return this.frame.getByRole('main');
  }

  getButton(name: string | RegExp) {
    return this.app.page.getByRole('button', { name, exact: true });
  }

  /** From the Library, opens the story at its saved position. */
  async openStory(title: string) {
    await this.app.page.getByRole('button', { name: `${title}, by` }).click();
    await this.getButton(/^(Read|Continue · Chapter \d+|Continue)$/).click();
    await this.waitForText();
  }

  async waitForText() {
    await expect(this.text).not.toBeEmpty();
    await expect(this.app.page.getByLabel('Opening story')).toBeHidden();
  }

  async showControls() {
    if (!(await this.getButton('Next page').isVisible())) {
      await this.getButton(/page controls$/).click();
    }
  }

  /** Presses an action of the top bar, through the More menu if it has no button of its own. */
  async pressAction(name: string) {
    const runningTitle = this.getButton(/show controls$/);
    if (await runningTitle.isVisible()) await runningTitle.click();
    await expect(this.getButton('Contents')).toBeVisible();
    if (!(await this.getButton(name).isVisible())) await this.getButton('More').click();
    await this.getButton(name).click();
  }

  async openSheet(name: string) {
    await this.pressAction(name);
    return this.app.page.getByRole('dialog', { name });
  }

  async closeSheet() {
    await this.getButton('Close').click();
    await expect(this.getButton('Close')).toBeHidden();
  }

  async goToChapter(title: string) {
    const sheet = await this.openSheet('Contents');
    await sheet.getByRole('button', { name: title }).click();
    await expect(this.getButton('Close')).toBeHidden();
    await expect(this.app.page.getByRole('heading', { name: title })).toBeVisible();
  }

  async turnPages(pageCount: number) {
    await this.showControls();
    for (let count = 0; count < pageCount; count += 1) {
      const previousProgress = await this.getProgress();
      await this.getButton('Next page').click();
      await expect.poll(() => this.getProgress()).not.toEqual(previousProgress);
    }
  }

  /** Taps a slider at `ratio` of its travel, which starts half a thumb from each end. */
  async setSlider(name: string, ratio: number) {
    const slider = this.app.page.getByRole('slider', { name, exact: true });
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: 10 + (width - 20) * ratio, y: height / 2 } });
  }

  async getProgress() {
    const [progress] = await this.app.queryDatabase(
      `SELECT chapter_index AS chapterIndex, text_offset AS textOffset,
         display_position AS displayPosition FROM progress`,
    );
    return progress;
  }

  /** Returns the words that are on screen, in reading order. */
  getVisibleText() {
    return this.text.evaluate((root) => {
      const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      const range = document.createRange();
      const words = [];
      while (walker.nextNode()) {
        for (const match of walker.currentNode.textContent.matchAll(/\S+/g)) {
          range.setStart(walker.currentNode, match.index);
          range.setEnd(walker.currentNode, match.index + 1);
          const { left, right, top, bottom } = range.getBoundingClientRect();
          // The box of a clipped line can reach into the page's margin.
          const centerY = (top + bottom) / 2;
          if (right > 0 && left < innerWidth && centerY > 0 && centerY < innerHeight) {
            words.push(match[0]);
          }
        }
      }
      return words.join(' ');
    });
  }

  async expectVisibleText(passage: string) {
    await expect(async () => expect(await this.getVisibleText()).toContain(passage)).toPass({
      timeout: 15_000,
    });
  }

  /** Selects `passage`, on screen if it occurs there. It must be within one text node. */
  async selectText(passage: string) {
    await this.text.evaluate((root, text) => {
      const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const node = walker.currentNode;
        const offset = node.textContent.indexOf(text);
        if (offset < 0) continue;
        getSelection().setBaseAndExtent(node, offset, node, offset + text.length);
        const { top, left } = getSelection().getRangeAt(0).getBoundingClientRect();
        if (top >= 0 && top < innerHeight && left >= 0 && left < innerWidth) return;
      }
    }, passage);
    await expect(this.app.page.getByRole('toolbar', { name: 'Selected text' })).toBeVisible();
  }
}

export const STORY_TITLE = 'The Distant Harbour';
export const SECOND_CHAPTER = {
  title: 'Chapter 2: The Northern Compass',
  opening: 'It would have been strange',
};

/** Imports a story of five chapters, and opens the start of the second. */
export async function openSecondChapter(app: PreviewApp) {
  const reader = new ReaderPage(app);
  await app.importFiles('wip-5-chapters.epub');
  await reader.openStory(STORY_TITLE);
  await reader.goToChapter(SECOND_CHAPTER.title);
  return reader;
}
