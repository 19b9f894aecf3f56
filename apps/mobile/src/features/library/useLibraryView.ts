import { DEFAULT_LIBRARY_VIEW, libraryViewSchema } from '@tuckleaf/domain/filters';
import { definePreference } from '@tuckleaf/state/preference-store';
import { usePreference } from '@tuckleaf/state/usePreference';

const LIBRARY_VIEW_PREFERENCE = definePreference(
  'libraryView',
  libraryViewSchema,
  DEFAULT_LIBRARY_VIEW,
);

/** The Library's filter, sort, grouping and layout. */
export function useLibraryView() {
  return usePreference(LIBRARY_VIEW_PREFERENCE);
}
