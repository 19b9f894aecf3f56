import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { parseWholeEpub } from '@tuckleaf/epub/dev/parse-whole-epub';

import {
  createOneShot,
  createWork,
  getChapterId,
  getChapterPath,
  getWorkPath,
  renderChapterPage,
  renderEntireWorkPage,
  renderOneShotPage,
} from './support/archive-pages';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  describePage: ({ tab, signedOutExtension }, provide) =>
    provide(async (html, path = '/chapters/1') => {
      await tab.openPage(path, html);
      return signedOutExtension.describePage();
    }),
});

const work = createWork();
const firstChapterPage = renderChapterPage(work, 0);

test('a page gives the same metadata as the EPUB', async ({ describePage }) => {
  const taggedWork = createWork({
    metadata: {
      authors: ['tide (tide_reader)', 'lampwright'],
      warnings: ['Underage'],
      freeformTags: ['Tea, Maps & Bad Ideas', 'Hurt/Comfort', '<3'],
      series: [
        { name: 'Route 66', part: 2 },
        { name: 'Winter Ferries', part: 11 },
      ],
    },
  });
  const { metadata } = await describePage(renderChapterPage(taggedWork, 0));
  expect(metadata).toEqual((await parseWholeEpub(await generateEpub(taggedWork))).metadata);
});

test('every URL of a chapter gives the work id and the chapter index', async ({ describePage }) => {
  const path = getChapterPath(work, 1);
  const urls = [
    `${path}?view_adult=true&style=disable&show_comments=true&page=2#comments`,
    `/chapters/${getChapterId(1)}`,
    `/collections/harbour_2020${path}`,
    `https://www.archiveofourown.com${path}`,
    `https://ao3.org${path}`,
    `http://insecure.archiveofourown.org${path}`,
  ];
  for (const url of urls) {
    expect(await describePage(renderChapterPage(work, 1), url), url).toMatchObject({
      metadata: { sourceWorkId: work.metadata.sourceWorkId },
      position: { chapterIndex: 1 },
    });
  }
});

test('a one-shot is chapter 0, updated on its publication date', async ({ describePage }) => {
  const oneShot = createOneShot();
  const { sourceWorkId, publishedAt } = oneShot.metadata;
  expect(
    await describePage(renderOneShotPage(oneShot), `/users/tide${getWorkPath(oneShot)}`),
  ).toMatchObject({
    metadata: { sourceWorkId, isComplete: true, updatedAt: publishedAt },
    position: { chapterIndex: 0 },
  });
});

test('the only chapter of a work in progress needs no chapter menu', async ({ describePage }) => {
  expect(await describePage(renderChapterPage(createWork({ chapterCount: 1 }), 0))).toMatchObject({
    metadata: { chaptersPublished: 1, chaptersTotal: null, isComplete: false },
    position: { chapterIndex: 0 },
  });
});

test("a chapter's summary is not taken for the work's", async ({ describePage }) => {
  const { metadata } = await describePage(renderChapterPage(work, 1));
  expect(metadata).not.toHaveProperty('summary');
});

test('tags that the account hides are unknown', async ({ describePage }) => {
  const html = firstChapterPage.replace(
    /(class="warning tags">).*?<\/dd>/,
    '$1<a href="#">Show warnings</a></dd>',
  );
  expect((await describePage(html)).metadata).not.toHaveProperty('warnings');
});

test('neither an archivist nor an anonymous creator is named as the author', async ({
  describePage,
}) => {
  const link = '<a rel="author" href="/users/1">keeper</a>';
  const cases = [
    ['Anonymous', 'Anonymous'],
    [`Anonymous [${link}]`, 'Anonymous'],
    [`Old Penname [archived by ${link}]`, 'Old Penname'],
  ];
  for (const [byline, expectedAuthor] of cases) {
    const html = firstChapterPage.replace(
      /(class="byline heading">)[^]*?<\/h3>/,
      `$1${byline}</h3>`,
    );
    expect((await describePage(html)).metadata.authors).toEqual([expectedAuthor]);
  }
});

test('counts can have thousands separators', async ({ describePage }) => {
  const counts = { words: 2_000_503, chaptersPublished: 1_024, chaptersTotal: 1_500 };
  const { metadata } = await describePage(renderChapterPage(createWork({ metadata: counts }), 0));
  expect(metadata).toMatchObject(counts);
});

test("the archive's class names in an author's text change nothing", async ({ describePage }) => {
  const html = `<div class="preface"><h2 class="title">Decoy</h2><h3 class="byline">Decoy</h3></div>
    <dl class="work meta"><dd class="fandom"><a class="tag">Decoy</a></dd></dl>
    <dl class="stats"><dd class="chapters">9/9</dd></dl>
    <div class="chapter"><div class="userstuff">Decoy</div></div>`;
  const decoyWork = { ...work, chapters: work.chapters.with(0, { html }) };
  expect(await describePage(renderChapterPage(decoyWork, 0))).toEqual(
    await describePage(firstChapterPage),
  );
});

test.describe('with a draft as the second chapter', () => {
  const draftWork = createWork({
    chapters: work.chapters.with(1, { ...work.chapters[1], isDraft: true }),
  });

  test('the chapter numbered 3 has index 1', async ({ describePage }) => {
    expect((await describePage(renderChapterPage(draftWork, 2))).position.chapterIndex).toBe(1);
  });

  test("the draft's own page has no position", async ({ describePage }) => {
    expect(
      (await describePage(renderChapterPage(draftWork, 1, { isCreator: true }))).position,
    ).toBeNull();
  });

  test('the entire work skips the draft', async ({ tab, signedOutExtension }) => {
    await tab.openPage(
      getWorkPath(draftWork),
      renderEntireWorkPage(draftWork, { isCreator: true }),
    );
    await tab.scrollToParagraph(3, 2);
    expect((await signedOutExtension.describePage()).position.chapterIndex).toBe(1);
  });
});

test("every line has the offset that it has in the EPUB's text", async ({
  tab,
  page,
  signedOutExtension,
}) => {
  const html = `<p>Chapter Text was the name of the boat.</p><p>&nbsp;</p><p><br/></p>
    <p><span class="line">Alder   rowed</span>\n out, <em>slow</em>ly &amp; alone. 🚣</p><hr/>
    <p>One line<br/><br/> <span class="line">Birch followed</span></p>
    <details><summary>A warning</summary><p>Folded text</p></details>
    <ul><li>First</li><li><span class="line">Cedar came</span></li></ul>
    <pre>  kept   spaces\n\n<span class="line">Damson stayed</span></pre>
    <table><tr><td>A cell</td></tr><tr><td><span class="line">Elm counted</span></td></tr></table>
    <blockquote><p><span class="line">港の灯り</span>が消えた。</p></blockquote>`;
  const markedWork = createWork({ chapters: [work.chapters[0], { html }] });
  const { text } = (await parseWholeEpub(await generateEpub(markedWork))).chapters[1];
  await tab.openChapter(markedWork, 1);

  await expect(page.locator('.line')).toHaveCount(6);
  for (const line of await page.locator('.line').all()) {
    await line.evaluate((element) => element.scrollIntoView());
    const [firstWord] = (await line.textContent()).split(' ');
    const { position } = await signedOutExtension.describePage();
    expect(position.offsetRatio, firstWord).toBe(text.indexOf(firstWord) / text.length);
  }
});

test('an entire work gives the chapter on screen and the ratio within it', async ({
  tab,
  signedOutExtension,
}) => {
  const { text } = (await parseWholeEpub(await generateEpub(work))).chapters[2];
  await tab.openPage(`${getWorkPath(work)}?view_full_work=true`, renderEntireWorkPage(work));
  const offsetRatio = text.indexOf(await tab.scrollToParagraph(12, 2)) / text.length;
  expect((await signedOutExtension.describePage()).position).toMatchObject({
    chapterIndex: 2,
    offsetRatio,
    overallPercent: expect.closeTo(((2 + offsetRatio) / 3) * 100, 1),
  });
});
