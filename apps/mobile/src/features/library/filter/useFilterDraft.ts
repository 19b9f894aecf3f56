import {
  EMPTY_FILTER,
  formatFilterLimits,
  parseFilterLimits,
  toggleFacetValue,
  type FacetValue,
  type FilterMode,
  type LimitName,
  type StoryQuery,
} from '@tuckleaf/domain/filters';
import { useState } from 'react';

export type FilterDraft = ReturnType<typeof useFilterDraft>;

/** The filter being edited, which starts as that of `appliedQuery` and keeps its search text. */
export function useFilterDraft(appliedQuery: StoryQuery) {
  const [filter, setFilter] = useState(appliedQuery.filter);
  const [limitTexts, setLimitTexts] = useState(() => formatFilterLimits(appliedQuery.filter));
  const [mode, setMode] = useState<FilterMode>('include');
  const { limits, errors } = parseFilterLimits(limitTexts);

  return {
    query: { ...appliedQuery, filter: { ...filter, ...limits } },
    mode,
    setMode,
    limitTexts,
    limitErrors: errors,
    setLimitText(name: LimitName, text: string) {
      setLimitTexts((texts) => ({ ...texts, [name]: text }));
    },
    toggleValue(facetValue: FacetValue) {
      setFilter((current) => toggleFacetValue(current, facetValue, mode));
    },
    clearFilter() {
      setFilter(EMPTY_FILTER);
      setLimitTexts(formatFilterLimits(EMPTY_FILTER));
    },
  };
}
