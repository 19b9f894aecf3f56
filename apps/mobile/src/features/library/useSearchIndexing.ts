import { useIsFocused } from '@react-navigation/native';
import { useSearchIndexing as useIndexing } from '@tuckleaf/state/library/useSearchIndexing';

export const useSearchIndexing = () => useIndexing(useIsFocused());
