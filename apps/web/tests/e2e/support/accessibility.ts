import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs every default rule of axe, which includes WCAG A and AA, and its contrast rules in dark. */
export async function expectAccessible(page: Page, selector = 'html') {
  const createBuilder = () => new AxeBuilder({ page }).setLegacyMode().include(selector);
  const builders = [
    ['dark', createBuilder().withRules(['color-contrast', 'link-in-text-block'])],
    ['light', createBuilder()],
  ] as const;

  for (const [colorScheme, builder] of builders) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await builder.analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect(failures, `axe violations in ${colorScheme}`).toEqual([]);
  }
}
