import { getToolbarEdge } from '../../src/features/reader/bars/toolbar-edge';

it.each([
  ['in the middle of the page', { top: 300, bottom: 330 }, 'bottom'],
  ['on the last lines', { top: 600, bottom: 630 }, 'top'],
  ['from the top to the last lines', { top: 0, bottom: 630 }, 'bottom'],
])('keeps the toolbar away from a selection %s', (_name, bounds, expectedEdge) => {
  expect(getToolbarEdge(bounds, 670)).toBe(expectedEdge);
});
