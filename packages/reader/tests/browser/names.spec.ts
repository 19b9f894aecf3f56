import { expect, test } from './support/fixtures';
import { createStory, generateProse, joinTexts } from './support/stories';

const REPLACEMENTS = [{ placeholder: 'Y/N', name: 'Wilhelmina' }];

test.describe('with a replaced name', () => {
  let story;

  test.beforeEach(async ({ reader }) => {
    story = await createStory('<p>Come in, Y/N, said the keeper.</p>');
    await reader.open(story);
    reader.setState({ type: 'setNameReplacements', replacements: REPLACEMENTS });
    await expect(reader.text.getByText('Come in, Wilhelmina, said the keeper.')).toBeVisible();
  });

  test('a selection reports offsets in the original text', async ({ reader }) => {
    const selection = await reader.selectText('helmina', ', said');

    expect(selection.range).toEqual(story.findRange('Y/N, said'));
  });

  test('a highlight covers the same words', async ({ reader }) => {
    const highlights = [{ id: 'a', color: 'blue', ...story.findRange('Y/N, said') }];
    reader.setState({ type: 'setHighlights', highlights });

    await expect(reader.text.locator('mark')).toHaveText(['Wilhelmina', ', said']);
  });

  test('markup in the name is displayed as text', async ({ reader }) => {
    const replacements = [{ placeholder: 'Y/N', name: '<b>Al</b>' }];
    reader.setState({ type: 'setNameReplacements', replacements });

    await expect(reader.text.getByText('Come in, <b>Al</b>, said')).toBeVisible();
  });
});

test.describe('with a long name in every paragraph', () => {
  const name = 'Wilhelmina Augusta of the Northern Isles';
  const command = { type: 'setNameReplacements', replacements: [{ placeholder: 'Y/N', name }] };
  const prose = generateProse(1_500).replaceAll('<p>', '<p>Y/N, ').replaceAll('. ', ', Y/N. ');

  test('paging shows each word once', async ({ reader }) => {
    const story = await createStory(prose);
    await reader.open(story, { stateCommands: [command] });

    const pages = await reader.readPages('forward', story.getPosition(0).sectionIndex);

    const text = story.chapters[0].text.replaceAll('Y/N', name);
    expect(joinTexts(pages)).toBe(joinTexts([{ text }]));
  });

  for (const mode of ['paged', 'scroll'] as const) {
    test(`setting the name keeps the passage in ${mode} mode`, async ({ reader }) => {
      const story = await createStory(`${prose}<p>Zephyrine saw Y/N.</p>${prose}`);
      const position = story.getPosition(0, story.findRange('Zephyrine').startOffset);
      await reader.open(story, { mode, position });

      reader.setState(command);

      await expect.poll(reader.getVisibleText).toContain(`Zephyrine saw ${name}.`);
      expect(reader.getLocation().position).toEqual(position);
    });

    test(`locations are offsets in the original text in ${mode} mode`, async ({ reader }) => {
      const story = await createStory(prose);
      const stateCommands = [{ type: 'setNameReplacements', replacements: REPLACEMENTS }];
      await reader.open(story, { mode, stateCommands });

      const { position, visibleEnd } = await reader.turnPage();

      const text = story.chapters[0].text.slice(position.textOffset, visibleEnd.textOffset);
      expect(await reader.getVisibleText()).toBe(text.replaceAll('Y/N', 'Wilhelmina').trim());
    });
  }
});
