import { expect, type Page } from '@playwright/test';
import type { TestServer } from '@tuckleaf/api-client/dev/test-server';

import { expectAccessible } from './accessibility';

/** Drives one tab of the browser library. */
export class BrowserLibrary {
  constructor(
    readonly page: Page,
    readonly server: TestServer,
  ) {}

  get dialog() {
    return this.page.getByRole('dialog');
  }

  get syncButton() {
    return this.page.getByRole('button', { name: /^Sync now/ });
  }

  get storyLinks() {
    return this.page.getByRole('article').getByRole('link');
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true });
  }

  getStoryLink(title: string) {
    return this.page.getByRole('link', { name: title, exact: true });
  }

  getStoryCard(title: string) {
    return this.page.getByRole('article').filter({ has: this.getStoryLink(title) });
  }

  async openPath(path: string) {
    await this.page.goto(this.server.url + path);
  }

  async openPage(name: 'Library' | 'Stats' | 'Settings') {
    await this.page.getByRole('navigation').getByRole('link', { name }).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  async openStory(title: string) {
    await this.getStoryLink(title).click();
    await expect(this.getHeading('Chapter notes')).toBeVisible();
  }

  async submitEmail(email: string) {
    await this.getField('Email').fill(email);
    await this.getButton('Send code').click();
    await expect(this.getField('Code')).toBeVisible();
  }

  async submitCode(email: string) {
    await this.getField('Code').fill(this.server.getSignInCode(email));
    await this.getButton('Sign in').click();
  }

  async signIn(email: string, path = '/') {
    await this.openPath(path);
    await this.submitEmail(email);
    await this.submitCode(email);
    await this.waitUntilSynced();
  }

  async waitUntilSynced() {
    await expect(this.syncButton).toHaveText('Up to date');
  }

  /** Sends the unsent edits and pulls every change. */
  async syncNow() {
    // Every full sync makes this request. It omits the pull if its push finds nothing new.
    await Promise.all([this.page.waitForResponse('**/account'), this.syncButton.click()]);
    await this.waitUntilSynced();
  }

  async confirmDialog(buttonName: string) {
    await this.dialog.getByRole('button', { name: buttonName, exact: true }).click();
  }

  async setStatus(label: string) {
    await this.getRadio(label).check();
    await expect(this.getText(`Marked as ${label}`)).toBeVisible();
  }

  async addPersonalTag(name: string) {
    await this.getField('New tag').fill(name);
    await this.getButton('Add tag').click();
    await expect(this.getButton(`Remove tag ${name}`)).toBeVisible();
  }

  async saveNote(fieldName: string, body: string) {
    await this.getField(fieldName).fill(body);
    await this.getButton('Save note').click();
    await expect(this.getField(fieldName)).toBeHidden();
  }

  async addStoryNote(body: string) {
    await this.getButton('Add story note').click();
    await this.saveNote('Story note', body);
  }

  expectAccessible() {
    return expectAccessible(this.page);
  }
}
