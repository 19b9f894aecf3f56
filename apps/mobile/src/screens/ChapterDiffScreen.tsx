import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ChangesFallback } from '../features/changes/ChangesFallback';
import { DiffList } from '../features/changes/DiffList';
import { useChapterDiff } from '../features/changes/useChanges';
import type { ScreenProps } from '../navigation/types';

export function ChapterDiffScreen({ route }: ScreenProps<'ChapterDiff'>) {
  const query = useChapterDiff(route.params);

  return (
    <Screen>
      <ScreenHeader title="Chapter edits" />
      {query.data ? <DiffList {...query.data} /> : <ChangesFallback query={query} />}
    </Screen>
  );
}
