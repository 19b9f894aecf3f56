import { EMPTY_NOTEBOOK_QUERY } from '@tuckleaf/domain/notebook';
import { View } from 'react-native';

import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/ScreenHeader';
import { EmptyNotebook } from '../features/notebook/EmptyNotebook';
import { NotebookEditorHost } from '../features/notebook/NotebookEditorHost';
import { NotebookList } from '../features/notebook/NotebookList';
import { useEntryPages } from '../features/notebook/useNotebook';
import { layout } from '../theme/layout';

export function NotebookScreen() {
  // The list shares this query. Counting the entries instead would delay its first page.
  const query = useEntryPages(EMPTY_NOTEBOOK_QUERY).result;
  const hasEntries = query.data?.pages.some((page) => page.entries.length > 0);
  return (
    <Screen>
      <NotebookEditorHost>
        {!hasEntries && (
          <View style={layout.column}>
            <TabHeader title="Notebook" />
          </View>
        )}
        {hasEntries === undefined && (
          <QueryFallback query={query} errorTitle="Couldn't load your notebook" />
        )}
        {hasEntries === false && <EmptyNotebook />}
        {hasEntries && <NotebookList />}
      </NotebookEditorHost>
    </Screen>
  );
}
