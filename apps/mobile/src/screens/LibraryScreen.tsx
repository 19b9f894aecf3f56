import { EMPTY_QUERY } from '@tuckleaf/domain/filters';
import { useStoryCount } from '@tuckleaf/state/library/useLiveQuery';
import { View } from 'react-native';

import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/ScreenHeader';
import { EmptyLibrary } from '../features/import/EmptyLibrary';
import { ImportBanner } from '../features/import/ImportBanner';
import { ImportButton } from '../features/import/ImportButton';
import { LibraryList } from '../features/library/LibraryList';
import { SelectionActions } from '../features/library/selection/SelectionActions';
import { useSelection } from '../features/library/selection/useSelection';
import { useLibraryQuery } from '../features/library/useLibraryQuery';
import { layout } from '../theme/layout';

export function LibraryScreen() {
  const query = useLibraryQuery();
  const selection = useSelection(query);
  const librarySize = useStoryCount(EMPTY_QUERY);
  const isEmpty = librarySize.data === 0;

  return (
    <Screen>
      {!librarySize.data && (
        <View style={[layout.column, layout.stack]}>
          <TabHeader title="Library">{isEmpty && <ImportButton />}</TabHeader>
          {isEmpty && <ImportBanner />}
        </View>
      )}
      {librarySize.data === undefined && (
        <QueryFallback query={librarySize} errorTitle="Couldn't load your library" />
      )}
      {isEmpty && <EmptyLibrary />}
      {Boolean(librarySize.data) && <LibraryList query={query} selection={selection} />}
      <SelectionActions query={query} selection={selection} />
    </Screen>
  );
}
