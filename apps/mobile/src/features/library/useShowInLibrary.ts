import { StackActions, useNavigation } from '@react-navigation/native';
import { applyValueFilter, type FacetValue } from '@tuckleaf/domain/filters';

import { clearSearch } from './search-store';
import { useLibraryView } from './useLibraryView';

/** Returns the function that opens the Library filtered by one tag, author or series. */
export function useShowInLibrary(): (facetValue: FacetValue) => void {
  const navigation = useNavigation();
  const [view, setView] = useLibraryView();
  return (facetValue) => {
    clearSearch();
    setView(applyValueFilter(view, facetValue));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
  };
}
