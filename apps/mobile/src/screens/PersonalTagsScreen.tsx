import { usePersonalTags } from '@tuckleaf/state/library/usePersonalTags';

import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { PersonalTagList } from '../features/personal-tags/PersonalTagList';

export function PersonalTagsScreen() {
  const query = usePersonalTags();
  return (
    <Screen>
      <ScreenHeader title="Personal tags" />
      {query.data ? (
        <PersonalTagList tags={query.data} />
      ) : (
        <QueryFallback query={query} errorTitle="Couldn't load your tags" />
      )}
    </Screen>
  );
}
