import { createWork, renderBlurb, renderListingPage } from './support/archive-pages';
import { expectAccessible } from './support/extension';
import { expect, test } from './support/fixtures';

const LABEL_SELECTOR = 'tuckleaf-label .label';

const work = createWork();
const workId = work.metadata.sourceWorkId;

test.beforeEach(async ({ extension: _signedIn, otherDevice }) => {
  await otherDevice.addStories(work.metadata);
  await otherDevice.setStatus(work.metadata, 'Paused');
});

test('only the blurbs and bookmarks of works in the library get a label', async ({ tab, page }) => {
  const html = renderListingPage(
    renderBlurb(work),
    renderBlurb(work, `bookmark blurb group work-${workId}`),
    renderBlurb(createWork({ seed: 2 })),
    renderBlurb(work, `bookmark blurb group external-work-${workId}`),
    renderBlurb(work, `series blurb group series-${workId}`),
    renderBlurb(work).replace('class="header', 'class="mystery header'),
    '<li class="deleted blurb group">This has been deleted.</li>',
  );
  await tab.openPage('/users/tide/bookmarks', html);
  await expect(page.locator(LABEL_SELECTOR)).toHaveCount(2);
  await expect(page.locator(`li:nth-child(-n+2) ${LABEL_SELECTOR}`)).toHaveText([
    'Paused',
    'Paused',
  ]);
});

test('a label says how many more chapters are out than the library has', async ({
  tab,
  page,
  otherDevice,
}) => {
  await tab.openPage(
    '/works/search',
    renderListingPage(renderBlurb(createWork({ chapterCount: 5 }))),
  );
  await expect(page.locator(LABEL_SELECTOR)).toHaveText('Paused 2 new chapters');
  await expectAccessible(page, 'tuckleaf-label');
  await expect
    .poll(() => otherDevice.getMetadata(work.metadata))
    .toMatchObject({ title: work.metadata.title, chaptersPublished: 5 });
});

test("the page's styles do not reach a label", async ({ tab, page }) => {
  const skin =
    '<style>*, .label { font-size: 40px !important; letter-spacing: 9px !important }</style>';
  await tab.openPage('/tags/1/works', renderListingPage(renderBlurb(work)) + skin);
  await expect(page.locator(LABEL_SELECTOR)).toHaveCSS('font-size', '12px');
  await expect(page.locator(LABEL_SELECTOR)).toHaveCSS('letter-spacing', 'normal');
});
