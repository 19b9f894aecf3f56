import { screen } from '@testing-library/react-native';
import { saveStoryMetadata } from '@tuckleaf/core/stories';
import { deriveWorkStoryId, EMPTY_METADATA } from '@tuckleaf/domain';

/** Saves a record without a file for each entry, and returns the story ids by title. */
export async function seedStories(context, fieldsByTitle) {
  const writes = Object.keys(fieldsByTitle).map((title, index) => {
    const sourceWorkId = String(index + 1);
    const metadata = {
      ...EMPTY_METADATA,
      sourceWorkId,
      title,
      authors: ['wren'],
      ...fieldsByTitle[title],
    };
    return { storyId: deriveWorkStoryId(sourceWorkId), metadata, addedAt: 1_000 - index };
  });
  await context.database.runTransaction((transaction) => saveStoryMetadata(transaction, writes));
  return Object.fromEntries(writes.map((write) => [write.metadata.title, write.storyId]));
}

/** Returns the titles of the Library's cards, in alphabetical order. */
export function listCardTitles() {
  return screen
    .queryAllByLabelText(/^.+, by /)
    .map((card) => card.props.accessibilityLabel.split(', by ')[0])
    .sort();
}
