import { listFacetCounts } from '@tuckleaf/core/library';
import {
  FACET_LABELS,
  listFacetOptions,
  listOverviewOptions,
  toggleFacetValue,
  type Facet,
  type FacetOption,
} from '@tuckleaf/domain/filters';
import { useLiveQuery } from '@tuckleaf/state/library/useLiveQuery';
import { useState } from 'react';

import { FacetOptionRow } from './FacetOptionRow';
import type { FilterProps } from './FilterPanel';
import styles from './FilterPanel.module.css';

const VALUES_PER_STEP = 25;

interface FacetValuesProps extends FilterProps {
  facet: Facet;
  /** The most frequent values. The component loads any further ones itself. */
  options: FacetOption[];
  nameText: string;
}

const isUsable = (option: FacetOption) => option.storyCount !== 0 || option.mode !== null;

export function FacetValues({ facet, options, nameText, query, onChange }: FacetValuesProps) {
  const [limit, setLimit] = useState(0);
  const request = limit > 0 ? { query, facets: [facet], nameText, limit: limit + 1 } : null;
  const { data: counts } = useLiveQuery(
    ['facetValues', request],
    async (core) => request && listFacetCounts(core, request),
  );

  const loadedOptions = counts
    ? listFacetOptions(query.filter, facet, counts, nameText).filter(isUsable)
    : options;
  const overviewOptions = nameText === '' ? listOverviewOptions(options) : options;
  const shownOptions = counts ? loadedOptions.slice(0, limit) : overviewOptions;
  const hasMore = loadedOptions.some(
    (option) => isUsable(option) && !shownOptions.includes(option),
  );
  const facetName = FACET_LABELS[facet].toLowerCase();

  return (
    <>
      <ul>
        {shownOptions.map((option) => (
          <FacetOptionRow
            key={option.value}
            option={option}
            onToggle={(mode) => onChange(toggleFacetValue(query.filter, option, mode))}
          />
        ))}
      </ul>
      {hasMore && (
        <button
          type="button"
          aria-label={`Show more ${facetName}`}
          className={styles.more}
          onClick={() => setLimit(limit + VALUES_PER_STEP)}
        >
          Show more
        </button>
      )}
      {limit > 0 && (
        <button
          type="button"
          aria-label={`Show fewer ${facetName}`}
          className={styles.more}
          onClick={() => setLimit(0)}
        >
          Show fewer
        </button>
      )}
    </>
  );
}
