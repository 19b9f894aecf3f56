import { expect, test } from './support/fixtures';
import { AccountPage, PHONE_EMAIL, PreviewApp, servePreview } from './support/phone-helpers';

let stopPreview;
test.beforeAll(async () => {
  test.slow();
  stopPreview = await servePreview();
});
test.afterAll(() => stopPreview());

test('edits travel from the browser library to the phone, and back', async ({
  browser,
  server,
  visitor,
}) => {
  test.slow();
  const phonePage = await browser.newPage({
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
  });
  const phone = new AccountPage(new PreviewApp(phonePage), server);
  await phone.app.open('phone');
  await phone.app.importFiles('wip-5-chapters.epub');
  await phone.signIn();
  const [{ title }] = await phone.app.queryDatabase('SELECT title FROM story');
  await visitor.signIn(PHONE_EMAIL);
  await visitor.openStory(title);

  await test.step('from the browser library to the phone', async () => {
    await visitor.setStatus('Paused');
    await visitor.getRadio('4 stars').check();
    await visitor.addPersonalTag('for the train');
    await visitor.addStoryNote('Written in the browser');
    await visitor.syncNow();

    await phone.getButton('Sync now').click();
    await phone.returnToLibrary();
    await phone.openRecord(title);

    await expect(phonePage.getByRole('radio', { name: 'Paused' })).toBeChecked();
    await expect(phonePage.getByRole('radio', { name: '4 stars' })).toBeChecked();
    await expect(phone.getText('for the train')).toBeVisible();
    await expect(phone.getText('Written in the browser')).toBeVisible();
  });

  await test.step('from the phone to the browser library', async () => {
    await phonePage.getByRole('radio', { name: 'Caught up' }).click();
    await phone.getText('Written in the browser').click();
    await phonePage.getByRole('textbox', { name: 'Your note' }).fill('Rewritten on the phone');
    await phone.closeSheetWith('Save note');
    await phone.waitUntilSynced();

    await visitor.syncNow();

    await expect(visitor.getRadio('Caught up')).toBeChecked();
    await expect(visitor.getText('Rewritten on the phone')).toBeVisible();
  });
  await phonePage.close();
});
