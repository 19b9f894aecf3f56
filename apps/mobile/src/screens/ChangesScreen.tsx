import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ChangeList } from '../features/changes/ChangeList';
import { ChangesFallback } from '../features/changes/ChangesFallback';
import { useVersionChanges } from '../features/changes/useChanges';
import type { ScreenProps } from '../navigation/types';

export function ChangesScreen({ route, navigation }: ScreenProps<'Changes'>) {
  const query = useVersionChanges(route.params);

  return (
    <Screen>
      <ScreenHeader title="What changed" />
      {query.data ? (
        <ChangeList
          pair={route.params}
          changes={query.data}
          onSelect={(selection) => navigation.setParams(selection)}
        />
      ) : (
        <ChangesFallback query={query} />
      )}
    </Screen>
  );
}
