import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { waitUntilVisible } from '../../src/content/visibility';

test.each([
  { property: 'prerendering', eventName: 'prerenderingchange' },
  { property: 'hidden', eventName: 'visibilitychange' },
])('a page is not read while it is $property', async ({ property, eventName }) => {
  const page = Object.assign(new EventTarget(), { hidden: false, [property]: true });
  const readPage = vi.fn();
  waitUntilVisible(page).then(readPage);
  await setImmediate();
  expect(readPage).not.toHaveBeenCalled();

  page[property] = false;
  page.dispatchEvent(new Event(eventName));
  await setImmediate();
  expect(readPage).toHaveBeenCalledOnce();
});
