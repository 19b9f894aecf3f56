import { create } from 'zustand';

export const useSearchStore = create(() => ({ searchText: '' }));

export function setSearchText(searchText: string): void {
  useSearchStore.setState({ searchText });
}
