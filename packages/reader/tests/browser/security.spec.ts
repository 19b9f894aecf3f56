import { once } from 'node:events';
import { createServer } from 'node:http';

import { test as base, expect } from './support/fixtures';
import { createStory } from './support/stories';

const test = base.extend({
  server: async ({ page }, use) => {
    const requestedPaths = [];
    const server = createServer((request, response) => {
      requestedPaths.push(request.url);
      response.end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${server.address().port}`;

    await use({
      origin,
      /** Ends with a request of its own, which proves that the server records requests. */
      async listRequestedPaths() {
        await page.request.get(`${origin}/control`);
        return requestedPaths;
      },
    });
    server.closeAllConnections();
    server.close();
  },
});

function createMaliciousMarkup(origin: string) {
  return [
    '<script>window.hasRun = true</script>',
    `<script src="${origin}/script"></script>`,
    `<link rel="stylesheet" href="${origin}/stylesheet"/>`,
    `<p onclick="window.hasRun = true" style="background: url(${origin}/background)">Handler</p>`,
    `<p><img src="${origin}/image" onerror="window.hasRun = true"/></p>`,
    `<video src="${origin}/video" poster="${origin}/poster"></video>`,
    '<p><a href="javascript:window.hasRun = true">Script link</a></p>',
    `<form action="${origin}/form"><button>Submit</button></form>`,
  ].join('');
}

async function tapEveryElement(reader) {
  for (const target of await reader.text.getByText(/^(Handler|Script link|Submit)$/).all()) {
    await target.tap();
  }
}

test('a malicious story runs nothing and requests nothing', async ({ reader, page, server }) => {
  await reader.open(await createStory(createMaliciousMarkup(server.origin)), { mode: 'scroll' });

  await tapEveryElement(reader);

  await expect(reader.text.getByText('Script link')).toBeVisible();
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  expect(reader.received.externalUrls).toEqual([]);
  expect(await server.listRequestedPaths()).toEqual(['/control']);
});

test('the same markup is harmless even if it is not sanitised', async ({
  reader,
  page,
  server,
}) => {
  const story = await createStory('<p>Text.</p>');
  story.chapters[0].segments[0].markup += createMaliciousMarkup(server.origin);
  await reader.open(story, { mode: 'scroll' });

  await tapEveryElement(reader);

  await expect(page.getByRole('button', { name: 'Submit' })).toBeVisible();
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  expect(await server.listRequestedPaths()).toEqual(['/control']);
});
