import { screen, waitFor } from '@testing-library/react-native';
import { getNameReplacements, setNameReplacements } from '@tuckleaf/core/name-replacements';

import { renderReadAloud } from '../support/render-read-aloud';

const FIRST_NAME = { placeholder: 'Y/N', name: 'Robin' };
const seed = (context, [storyId]) => setNameReplacements(context, storyId, [FIRST_NAME]);

async function renderEditor(options = {}) {
  const reader = await renderReadAloud(options);
  await reader.pressControl('Replace names');
  return {
    ...reader,
    nameFields: await screen.findAllByLabelText('With'),
    expectSaved: (expected) =>
      waitFor(async () =>
        expect(await getNameReplacements(reader.context, reader.storyId)).toEqual(expected),
      ),
  };
}

it('suggests the placeholders of the open chapter', async () => {
  const { moveTo, pressControl } = await renderReadAloud();
  await moveTo(2, 0, { cause: 'jump' });

  await pressControl('Replace names');

  const fields = await screen.findAllByLabelText('Replace');
  expect(fields.map((field) => field.props.value)).toEqual(['L/N']);
});

it.each(['Done', 'Close'])('%s saves the typed name and displays it', async (buttonName) => {
  const { user, nameFields, pressControl, expectSaved, readerHost } = await renderEditor();

  await user.paste(nameFields[0], 'Robin');
  await pressControl(buttonName);

  await expectSaved([FIRST_NAME]);
  await waitFor(() =>
    expect(readerHost.getLastCommand('setNameReplacements').replacements).toEqual([FIRST_NAME]),
  );
});

it('shows an error beside a name that replaces nothing', async () => {
  const { user, pressControl } = await renderEditor();

  await pressControl('Add another');
  await user.paste(screen.getAllByLabelText('With').at(-1), 'Vale');
  await pressControl('Done');

  expect(await screen.findByText('Enter the text to replace.')).toBeOnTheScreen();
});

it('removes a replacement', async () => {
  const { pressControl, expectSaved } = await renderEditor({ seed });

  await pressControl('Remove replacement 1');
  await pressControl('Done');

  await expectSaved([]);
});

it('speaks the name, and marks the sentence by its stored offsets', async () => {
  const { startAndReach, readerHost } = await renderReadAloud({ seed });

  await startAndReach('“Is that you, Robin?” Mr. Ash asked.');

  expect(readerHost.getLastCommand('setTransientMark').range.endOffset).toBe(52);
});
