import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import type { DirectoryName } from '../../../dev/preview/phone/shared-storage';
import type { SystemSettings } from '../../../src/platform/system-settings';
import { DEMO_STORIES, readTestFile, type TestFile } from '../../support/test-files';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function encodeFile(file: TestFile) {
  const { name, buffer } = readTestFile(file);
  return { name, url: `data:;base64,${buffer.toString('base64')}` };
}

/** Drives one simulated phone. The app fills `page`, so locators need no frame. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async open(deviceName = 'first') {
    await this.page.goto(`/?device=${deviceName}`);
    await this.waitForLaunch();
  }

  /** Ends the app without warning, as the system does, and launches it again. */
  async restart() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async waitForLaunch() {
    await this.page.waitForFunction(
      () => window.deviceControls?.systemLog.isSplashScreenVisible === false,
    );
  }

  /** Presses `trigger`, and answers the file dialog that it opens. */
  async pickFiles(trigger: Locator, ...files: TestFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(
      files.map((file) => ({ ...readTestFile(file), mimeType: 'application/octet-stream' })),
    );
  }

  /** Answers the directory dialog that is open. */
  async pickDirectory(name: DirectoryName | 'Cancel') {
    await this.page
      .getByRole('dialog', { name: 'Simulated folders' })
      .getByRole('button', { name })
      .click();
  }

  /** From the Library, imports `files` as one pick and waits for the queue to finish. */
  async importFiles(...files: TestFile[]) {
    const [{ lastKey }] = await this.queryDatabase(
      'SELECT coalesce(max(key), 0) AS lastKey FROM import_job',
    );
    await this.page.getByRole('button', { name: 'Import', exact: true }).click();
    await this.pickFiles(
      this.page.getByRole('dialog').getByRole('button', { name: 'Import files' }),
      ...files,
    );
    await expect
      .poll(() => this.queryDatabase(`SELECT key FROM import_job WHERE key > ${lastKey}`))
      .not.toEqual([]);
    await this.waitForImports();
  }

  loadDemoStories() {
    return this.importFiles(...DEMO_STORIES);
  }

  async waitForImports() {
    const sql = "SELECT file_name FROM import_job WHERE state IN ('Queued', 'Parsing')";
    await expect
      .poll(() => this.queryDatabase(sql), { intervals: [100], timeout: 180_000 })
      .toEqual([]);
  }

  /** Delivers `files` as "Open with Tuckleaf" does. */
  async openWith(...files: TestFile[]) {
    await this.page.evaluate(async (encodedFiles) => {
      const decodedFiles = encodedFiles.map(
        async ({ name, url }) => new File([await (await fetch(url)).blob()], name),
      );
      await window.deviceControls.openFiles(await Promise.all(decodedFiles));
    }, files.map(encodeFile));
  }

  async writeSharedFile(path: string, file: TestFile) {
    await this.page.evaluate(
      async ([target, url]) =>
        window.deviceControls.writeSharedFile(target, await (await fetch(url)).blob()),
      [path, encodeFile(file).url],
    );
  }

  async readSharedFile(path: string) {
    const bytes = await this.page.evaluate(async (source) => {
      const content = await window.deviceControls.readSharedFile(source);
      return new Uint8Array(await content.arrayBuffer());
    }, path);
    return Buffer.from(bytes);
  }

  removeSharedFile(path: string) {
    return this.page.evaluate((target) => window.deviceControls.removeSharedFile(target), path);
  }

  listSharedFiles(directory: DirectoryName) {
    return this.page.evaluate((name) => window.deviceControls.listSharedFiles(name), directory);
  }

  revokeAccess(directory: DirectoryName) {
    return this.page.evaluate((name) => window.deviceControls.revokeAccess(name), directory);
  }

  setSystem(changes: Partial<SystemSettings>) {
    return this.page.evaluate((values) => window.deviceControls.setSettings(values), changes);
  }

  async returnToForeground() {
    await this.setSystem({ isForeground: false });
    await this.setSystem({ isForeground: true });
  }

  getSystemLog() {
    return this.page.evaluate(() => window.deviceControls.systemLog);
  }

  queryDatabase(sql: string) {
    return this.page.evaluate((text) => window.deviceControls.queryDatabase(text), sql);
  }

  /** Waits until the markup has not changed for ten frames, so that no transition is under way. */
  async waitForStableScreen() {
    await this.page.evaluate(async () => {
      const deadline = performance.now() + 3000;
      let previousMarkup = '';
      let stableFrameCount = 0;
      while (stableFrameCount < 10 && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        const markup = document.body.innerHTML;
        stableFrameCount = markup === previousMarkup ? stableFrameCount + 1 : 0;
        previousMarkup = markup;
      }
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => effect.getComputedTiming().iterations !== Infinity);
      await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
    });
  }

  /** Fails on any WCAG A or AA violation that axe finds, outside the Reader's own document. */
  async expectAccessible() {
    await this.waitForStableScreen();
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ iframes: false })
      .withTags(WCAG_TAGS)
      .analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    );
    expect(descriptions).toEqual([]);
  }
}
