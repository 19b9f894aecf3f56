import type { Page } from '@playwright/test';

import { getChapterPath, renderChapterPage, type Work } from './archive-pages';

const ARCHIVE_ORIGIN = 'https://archiveofourown.org';

const STORY_TEXT_SELECTOR = '#chapters > .userstuff, #chapters > .chapter > .userstuff';

/** A tab whose archive URLs are answered with the pages that a test serves. */
export class ArchiveTab {
  readonly requestedUrls: string[] = [];

  constructor(readonly page: Page) {}

  async servePage(path: string, html: string, status = 200) {
    const [servedUrl] = new URL(path, ARCHIVE_ORIGIN).href.split('#');
    await this.page.route(
      ({ href }) => href.split('#')[0] === servedUrl,
      (route) => {
        this.requestedUrls.push(servedUrl);
        return route.fulfill({ status, contentType: 'text/html', body: html });
      },
    );
  }

  async openPage(path: string, html: string, status = 200) {
    await this.servePage(path, html, status);
    await this.page.goto(new URL(path, ARCHIVE_ORIGIN).href);
  }

  openChapter(work: Work, index: number) {
    return this.openPage(getChapterPath(work, index), renderChapterPage(work, index));
  }

  /** Needs the manual clock. */
  isTrackerRunning() {
    return this.page.evaluate(() => document.documentElement.hasAttribute('data-has-interval'));
  }

  /** Needs the manual clock. Scrolls by `pixelsPerSecond` before each second passes. */
  async read(secondCount: number, pixelsPerSecond = 0) {
    await this.page.locator('html[data-has-interval]').waitFor();
    await this.page.evaluate(
      ([count, distance]) => {
        for (let second = 0; second < count; second += 1) {
          scrollBy(0, distance);
          document.dispatchEvent(new Event('advance-clock'));
        }
      },
      [secondCount, pixelsPerSecond],
    );
  }

  /** Sends the event of a return to the tab. Playwright never hides a page. */
  notifyVisible() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Scrolls a paragraph of the page's `textIndex`th chapter to the top, and returns its text. */
  scrollToParagraph(paragraphIndex: number, textIndex = 0) {
    const paragraph = this.page
      .locator(STORY_TEXT_SELECTOR)
      .nth(textIndex)
      .locator('p')
      .nth(paragraphIndex);
    return paragraph.evaluate((element) => {
      element.scrollIntoView();
      return element.textContent;
    });
  }

  /** Returns the distance in pixels between the viewport's top and the element that has `text`. */
  async getDistanceFromTop(text: string) {
    const { y } = await this.page.getByText(text).boundingBox();
    return Math.abs(y);
  }
}
