import {
  EMPTY_FILTER,
  formatFilterLimits,
  parseFilterLimits,
  toggleFacetValue,
  type FacetValue,
  type FilterLimits,
  type FilterMode,
  type LimitName,
  type StoryQuery,
} from '@tuckleaf/domain/filters';
import { useCallback, useState } from 'react';

export type FilterDraft = ReturnType<typeof useFilterDraft>;

/** The filter being edited, which starts as that of `appliedQuery` and keeps its search text. */
export function useFilterDraft(appliedQuery: StoryQuery) {
  const [filter, setFilter] = useState(appliedQuery.filter);
  const [limitTexts, setLimitTexts] = useState(() => formatFilterLimits(appliedQuery.filter));
  const [mode, setMode] = useState<FilterMode>('include');
  const { limits, errors } = parseFilterLimits(limitTexts);
  const [limitsBeforeTyping, setLimitsBeforeTyping] = useState<FilterLimits | null>(null);
  const finishTyping = () => setLimitsBeforeTyping(null);
  const toggleValue = useCallback(
    (facetValue: FacetValue) => {
      setFilter((current) => toggleFacetValue(current, facetValue, mode));
      setLimitsBeforeTyping(null);
    },
    [mode],
  );

  return {
    query: { ...appliedQuery, filter: { ...filter, ...limits } },
    /** Ignores a limit while it is typed: changing chips would move its field off the screen. */
    facetQuery: { ...appliedQuery, filter: { ...filter, ...(limitsBeforeTyping ?? limits) } },
    mode,
    setMode,
    limitTexts,
    limitErrors: errors,
    finishTyping,
    typeLimit(name: LimitName, text: string) {
      setLimitsBeforeTyping(limitsBeforeTyping ?? limits);
      setLimitTexts((texts) => ({ ...texts, [name]: text }));
    },
    toggleValue,
    clearFilter() {
      setFilter(EMPTY_FILTER);
      setLimitTexts(formatFilterLimits(EMPTY_FILTER));
      finishTyping();
    },
  };
}
