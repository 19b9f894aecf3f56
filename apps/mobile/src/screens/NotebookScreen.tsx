import { EMPTY_NOTEBOOK_QUERY } from '@tuckleaf/domain/notebook';

import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { EmptyNotebook } from '../features/notebook/EmptyNotebook';
import { NotebookEditorHost } from '../features/notebook/NotebookEditorHost';
import { NotebookList } from '../features/notebook/NotebookList';
import { useEntryCount } from '../features/notebook/useNotebook';

export function NotebookScreen() {
  const entryCount = useEntryCount(EMPTY_NOTEBOOK_QUERY);
  return (
    <Screen hasTabBar>
      <NotebookEditorHost>
        {entryCount.data === undefined && (
          <QueryFallback query={entryCount} errorTitle="Couldn't load your notebook" />
        )}
        {entryCount.data === 0 && <EmptyNotebook />}
        {Boolean(entryCount.data) && <NotebookList />}
      </NotebookEditorHost>
    </Screen>
  );
}
