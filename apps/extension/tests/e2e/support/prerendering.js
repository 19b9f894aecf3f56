/* global document */

// Playwright cannot route or inspect a prerendered page, so a test marks an ordinary page as one.
Object.defineProperty(document, 'prerendering', {
  get: () => document.documentElement.hasAttribute('data-prerendering'),
});
