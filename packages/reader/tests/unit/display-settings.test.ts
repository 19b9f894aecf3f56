import { expect, test } from 'vitest';

import { DEFAULT_DISPLAY_SETTINGS, displaySettingsSchema } from '../../src/display-settings';

test('an invalid stored field takes its default and leaves the others', () => {
  expect(displaySettingsSchema.parse({ theme: 'night', fontSize: 400, font: 'comic' })).toEqual({
    ...DEFAULT_DISPLAY_SETTINGS,
    theme: 'night',
  });
});
