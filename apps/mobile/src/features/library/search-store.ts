import { create } from 'zustand';

const EMPTY_SEARCH = { typedText: '', searchText: '' };

/** The Library's search: the text in its field, and the debounced text that its queries use. */
export const useSearchStore = create(() => EMPTY_SEARCH);

export function clearSearch(): void {
  useSearchStore.setState(EMPTY_SEARCH);
}
