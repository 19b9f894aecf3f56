import { expect, it } from 'vitest';

import { replacementFormSchema } from '../../src/name-replacement';

const FIRST_ROW = { placeholder: 'Y/N', name: 'Robin' };

it.each([
  [{ placeholder: ' ', name: 'Ash' }, 'Enter the text to replace.'],
  [{ placeholder: 'y/n', name: 'Ash' }, 'This is already replaced above.'],
  [{ placeholder: 'L/N', name: 'a'.repeat(41) }, 'Use up to 40 characters.'],
])('refuses %j', (row, message) => {
  const { error } = replacementFormSchema.safeParse({ replacements: [FIRST_ROW, row] });

  expect(error.issues).toMatchObject([{ message }]);
});

it('accepts a row without a name', () => {
  const replacements = [FIRST_ROW, { placeholder: 'Y/N', name: '' }];

  expect(replacementFormSchema.safeParse({ replacements }).success).toBe(true);
});
