import { expect, type BrowserContext, type Page } from '@playwright/test';

export { expectAccessible } from '../../../../web/tests/e2e/support/accessibility';

/** Drives the loaded extension by keyboard, because a click in a background tab takes seconds. */
export class Extension {
  constructor(
    private readonly context: BrowserContext,
    private readonly popupUrl: string,
    private readonly activePage: Page,
  ) {}

  /** Opens the popup's page in a background tab, so that it sees the same active tab as a popup. */
  async openPopup() {
    const popup = await this.context.newPage();
    await popup.setViewportSize({ width: 380, height: 600 });
    await this.activePage.bringToFront();
    await popup.goto(this.popupUrl);
    return popup;
  }

  async requestCode(serverUrl: string, email: string, openedPopup?: Page) {
    const popup = openedPopup ?? (await this.openPopup());
    await popup.getByLabel('Server address').fill(serverUrl);
    await popup.getByRole('button', { name: 'Use this server' }).press('Enter');
    await popup.getByLabel('Email').fill(email);
    await popup.getByRole('button', { name: 'Send code' }).press('Enter');
    await expect(popup.getByLabel('Code')).toBeVisible();
    return popup;
  }

  async signIn(server, email: string) {
    const popup = await this.requestCode(server.url, email);
    await popup.getByLabel('Code').fill(server.getSignInCode(email));
    await popup.getByRole('button', { name: 'Sign in' }).press('Enter');
    await expect(popup.getByText('Synced', { exact: true })).toBeVisible();
    await popup.close();
  }

  /** Waits until everything that the extension has recorded is on the server. */
  async synchronize() {
    const popup = await this.openPopup();
    await expect(popup.getByRole('heading')).toBeVisible();
    await expect(popup.getByText('Synced', { exact: true })).toBeVisible();
    await popup.close();
  }

  /** Returns the content script's reply to the popup about the active tab. */
  async describePage() {
    const [worker] = this.context.serviceWorkers();
    let reply;
    await expect(async () => {
      reply = await worker.evaluate(async () => {
        const [tab] = await chrome.tabs.query({ active: true });
        return chrome.tabs.sendMessage(tab.id, { type: 'describePage' });
      });
    }).toPass({ timeout: 15_000 });
    return reply.value;
  }

  /** Evaluates `expression` with the privileges of the active tab's content script. */
  async evaluateInContentScript(expression: string) {
    const session = await this.context.newCDPSession(this.activePage);
    const pendingContextId = new Promise<number>((resolve) => {
      session.on('Runtime.executionContextCreated', ({ context }) => {
        if (context.origin.startsWith('chrome-extension:')) resolve(context.id);
      });
    });
    await session.send('Runtime.enable');
    const contextId = await pendingContextId;
    const { result } = await session.send('Runtime.evaluate', {
      expression,
      contextId,
      awaitPromise: true,
      returnByValue: true,
    });
    return result.value;
  }

  /** Tracks the active tab's work at the position on screen, and returns the open popup. */
  async trackWork() {
    const popup = await this.openPopup();
    await popup.getByRole('button', { name: 'Track this work' }).press('Enter');
    await expect(popup.getByRole('progressbar')).toBeVisible();
    return popup;
  }

  async stopServiceWorker() {
    const session = await this.context.newCDPSession(this.activePage);
    await session.send('ServiceWorker.enable');
    await session.send('ServiceWorker.stopAllWorkers');
    await session.detach();
  }
}
