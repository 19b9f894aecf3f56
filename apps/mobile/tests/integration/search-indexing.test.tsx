import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { generateSearchableStories } from '../support/searchable-stories';

it('indexes a new story before any search, while another screen is open', async () => {
  const { context, user, openWith } = await renderApp();
  await user.press(await screen.findByLabelText(/^Settings/));

  const [file] = await generateSearchableStories();
  await openWith(file);

  await waitFor(async () =>
    expect(await context.database.query('SELECT rowid FROM story_search')).toHaveLength(1),
  );
});
