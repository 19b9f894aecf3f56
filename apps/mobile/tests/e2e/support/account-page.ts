import { startTestServer, type TestServer } from '@tuckleaf/api-client/dev/test-server';

import { test as base, expect } from './fixtures';
import { LibraryPage } from './library-page';
import type { PreviewApp } from './preview-app';

export const EMAIL = 'reader@example.com';

/** Adds `server`: the real server, on a PostgreSQL database of its own. */
export const test = base.extend<{ server: TestServer }>({
  async server({ allowedOrigins }, provide) {
    const server = await startTestServer();
    allowedOrigins.add(server.url);
    await provide(server);
    await server.close();
  },
});

/** Drives sign-in and Account & Sync. */
export class AccountPage extends LibraryPage {
  constructor(
    app: PreviewApp,
    readonly server: TestServer,
  ) {
    super(app);
  }

  getText(text: string) {
    return this.app.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getSwitch(name: string) {
    return this.app.page.getByRole('switch', { name });
  }

  openTab(name: string) {
    return this.app.page.getByRole('tab', { name }).click();
  }

  async submitField(name: string, text: string) {
    const field = this.app.page.getByRole('textbox', { name });
    await field.fill(text);
    await field.press('Enter');
  }

  async chooseServer() {
    await this.app.setSystem({ isOnline: true });
    await this.openTab('Settings');
    await this.getButton(/^Sync server/).click();
    await this.submitField('Server address', this.server.url);
    await expect(this.sheet).toBeHidden();
  }

  async openAccount() {
    await this.openTab('Settings');
    await this.getButton(/^Account & Sync/).click();
  }

  async submitEmail() {
    await this.submitField('Email address', EMAIL);
    await expect(this.getButton('Verify code')).toBeVisible();
  }

  async submitCode() {
    await this.submitField('6-digit code', this.server.getSignInCode(EMAIL));
    await expect(this.getButton('Start syncing')).toBeVisible();
  }

  /** From any tab, signs in and ends on Account & Sync with nothing left to sync. */
  async signIn(offerAnswer = 'Start syncing') {
    await this.chooseServer();
    await this.openAccount();
    await this.getButton('Sign in').click();
    await this.submitEmail();
    await this.submitCode();
    await this.getButton(offerAnswer).click();
    await this.waitUntilSynced();
  }

  async waitUntilSynced() {
    const unsentSql = 'SELECT 1 FROM field_timestamp WHERE outbox_state IS NOT NULL';
    await expect
      .poll(() =>
        this.app.queryDatabase(
          `${unsentSql} UNION SELECT 1 FROM sync_account WHERE is_offer_pending OR last_sync_at IS NULL`,
        ),
      )
      .toEqual([]);
  }

  async returnToLibrary() {
    await this.getButton('Back').click();
    await this.openTab('Library');
  }
}
