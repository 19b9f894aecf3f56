import { listFacetCounts, type FacetCountRequest } from '@tuckleaf/core/library';
import { listFacetOptions, type Facet } from '@tuckleaf/domain/filters';
import { useState } from 'react';

import { useDebouncedText } from './useDebouncedText';
import { useLiveQuery } from './useLiveQuery';

export type FacetOptions = ReturnType<typeof useFacetOptions>;

/** Counts the values of the requested facets, narrowed by the text of a search field. */
export function useFacetOptions(
  baseRequest: Omit<FacetCountRequest, 'nameText'>,
  initialText = '',
  isEnabled = true,
) {
  const [typedText, setTypedText] = useState(initialText);
  const request = { ...baseRequest, nameText: useDebouncedText(typedText.trim()) };
  const result = useLiveQuery(
    ['facetCounts', request],
    (core) => listFacetCounts(core, request),
    isEnabled,
  );

  return {
    typedText,
    setTypedText,
    isSearching: request.nameText !== '',
    result,
    getOptions: (facet: Facet) =>
      listFacetOptions(request.query.filter, facet, result.data ?? [], request.nameText),
  };
}
