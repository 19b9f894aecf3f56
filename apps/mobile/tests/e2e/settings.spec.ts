import { expect, test } from './support/fixtures';

for (const colorScheme of ['light', 'dark']) {
  test(`Settings is accessible in the ${colorScheme} appearance`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.getByRole('tab', { name: 'Settings' }).click();

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await app.expectAccessible();
  });
}

test('Licences and its sheet are accessible', async ({ app, page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Licences' }).click();
  const fontRow = page.getByRole('button', { name: /^Literata font/ });
  await expect(fontRow).toBeVisible();
  await app.expectAccessible();

  await fontRow.click();

  await expect(page.getByText(/SIL Open Font License/)).toBeVisible();
  await app.expectAccessible();
});
