import { getFacetSizes } from '@tuckleaf/core/library';
import {
  FACET_LABELS,
  FACETS,
  isEnumFacet,
  OVERVIEW_VALUE_LIMIT,
  type Facet,
  type StoryFilter,
  type StoryQuery,
} from '@tuckleaf/domain/filters';
import { useFacetOptions } from '@tuckleaf/state/library/useFacetOptions';
import { useLiveQuery } from '@tuckleaf/state/library/useLiveQuery';
import { definePreference } from '@tuckleaf/state/preference-store';
import { usePreference } from '@tuckleaf/state/usePreference';
import { Notice } from '@tuckleaf/web-ui';
import { z } from 'zod';

import { SearchField } from '../../../components/SearchField';
import { FacetValues } from './FacetValues';
import { FilterSection } from './FilterSection';
import { LimitFields } from './LimitFields';

const EXPANDED_FACETS = definePreference('expandedFacets', z.array(z.enum(FACETS)), [
  'fandom',
  'relationship',
  'warning',
  'rating',
  'completion',
  'status',
]);

export interface FilterProps {
  query: StoryQuery;
  onChange: (filter: StoryFilter) => void;
}

interface FilterPanelProps extends FilterProps {
  /** The counts wait for the cards, because the database runs one query at a time. */
  isListLoading?: boolean;
}

export function FilterPanel({ query, onChange, isListLoading = false }: FilterPanelProps) {
  const [expandedFacets, setExpandedFacets] = usePreference(EXPANDED_FACETS);
  const { typedText, setTypedText, isSearching, result, getOptions } = useFacetOptions(
    { query, limit: OVERVIEW_VALUE_LIMIT },
    '',
    !isListLoading,
  );
  const { data: facetSizes } = useLiveQuery(['facetSizes'], getFacetSizes);

  const visibleFacets = FACETS.filter((facet) =>
    isSearching
      ? getOptions(facet).length > 0
      : !facetSizes || isEnumFacet(facet) || facetSizes[facet],
  );

  function toggleFacet(facet: Facet) {
    const otherFacets = expandedFacets.filter((other) => other !== facet);
    setExpandedFacets(expandedFacets.includes(facet) ? otherFacets : [...otherFacets, facet]);
  }

  return (
    <div aria-busy={isListLoading || result.isFetching} className="stack">
      <SearchField label="Find a tag" value={typedText} onChange={setTypedText} />
      {result.isError && (
        <Notice tone="error" title="Couldn't load the tags">
          Reload the page to try again.
        </Notice>
      )}
      {visibleFacets.length === 0 && (
        <p role="status" className="text-small text-muted">
          No tag matches. Try fewer letters.
        </p>
      )}
      <div>
        {visibleFacets.map((facet) => (
          <FilterSection
            key={facet}
            title={FACET_LABELS[facet]}
            isExpanded={isSearching || expandedFacets.includes(facet)}
            onToggle={isSearching ? undefined : () => toggleFacet(facet)}
          >
            <FacetValues
              facet={facet}
              options={getOptions(facet)}
              nameText={isSearching ? typedText.trim() : ''}
              query={query}
              onChange={onChange}
            />
          </FilterSection>
        ))}
        {!isSearching && <LimitFields query={query} onChange={onChange} />}
      </div>
    </div>
  );
}
