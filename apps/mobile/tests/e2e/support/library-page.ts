import { expect } from '@playwright/test';

import type { PreviewApp } from './preview-app';

const STORY_NAME = /^.+, by .+ words/;

/** Drives the Library and Story Details. */
export class LibraryPage {
  constructor(readonly app: PreviewApp) {}

  get sheet() {
    return this.app.page.getByRole('dialog');
  }

  getButton(name: string | RegExp) {
    return this.app.page.getByRole('button', { name, exact: true });
  }

  getCard(title: string) {
    return this.app.page.getByRole('button', { name: `${title}, by ` });
  }

  /** Presses a button that closes the open sheet, and waits until the sheet is hidden. */
  async closeSheetWith(buttonName: string | RegExp) {
    await this.sheet.getByRole('button', { name: buttonName, exact: true }).click();
    await expect(this.sheet).toBeHidden();
  }

  async openRecord(title: string) {
    await this.getCard(title).click();
    await this.app.page.getByRole('tab', { name: 'Your record' }).click();
  }

  /** Returns the titles on screen from top to bottom. Recycled rows are in any document order. */
  listVisibleTitles() {
    return this.getButton(STORY_NAME).evaluateAll((cards) =>
      cards
        .map((card) => ({ name: card.ariaLabel, box: card.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > 0 && box.top < innerHeight)
        .sort((left, right) => left.box.top - right.box.top || left.box.left - right.box.left)
        .map(({ name }) => name.split(', by ')[0]),
    );
  }

  async expectTitles(titles: string[]) {
    await expect.poll(() => this.listVisibleTitles()).toEqual(titles);
  }

  async expectCount(caption: string) {
    await expect(this.app.page.getByText(caption, { exact: true })).toBeVisible();
  }
}
