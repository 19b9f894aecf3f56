import { getFacetSizes } from '@tuckleaf/core/library';
import {
  FACET_LABELS,
  FACETS,
  listOverviewOptions,
  OVERVIEW_VALUE_LIMIT,
  type Facet,
} from '@tuckleaf/domain/filters';
import { formatNumber } from '@tuckleaf/domain/format';
import { useFacetOptions } from '@tuckleaf/state/library/useFacetOptions';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { SPACING } from '@tuckleaf/theme';
import { ChevronRight } from 'lucide-react-native';
import { Fragment, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipSection } from '../../../components/ChipSection';
import { layout } from '../../../theme/layout';
import { useIsCompactHeight } from '../../../theme/useIsCompactHeight';
import { FacetControls, FacetStatus } from './FacetControls';
import { FacetOptionChip } from './FacetOptionChip';
import type { FacetListing } from './FacetValueList';
import { DateLimits, WordLimits } from './LimitFields';
import type { FilterDraft } from './useFilterDraft';

/** These fill the sheet's first screen, so the others are rendered after it has been painted. */
const LEADING_FACETS = FACETS.slice(0, 4);

interface FacetOverviewProps {
  draft: FilterDraft;
  onShowAll: (listing: FacetListing) => void;
}

/** The most frequent values of every facet, and the word and date limits. */
export function FacetOverview({ draft, onShowAll }: FacetOverviewProps) {
  const isCompact = useIsCompactHeight();
  const options = useFacetOptions({ query: draft.facetQuery, limit: OVERVIEW_VALUE_LIMIT });
  const { data: facetSizes } = useLocalQuery({
    queryKey: ['facetSizes'],
    topics: ['stories', 'personalTags'],
    queryFn: getFacetSizes,
  });
  const controls = <FacetControls searchLabel="Find a tag" draft={draft} options={options} />;
  const hasCounts = options.result.data !== undefined;
  const showsAllFacets = useDeferredValue(hasCounts) && hasCounts;
  const showsLimits = showsAllFacets && !options.isSearching;

  function renderFacet(facet: Facet) {
    const facetOptions = options.getOptions(facet);
    const shownOptions = options.isSearching ? facetOptions : listOverviewOptions(facetOptions);
    const facetSize = facetSizes?.[facet] ?? 0;
    const hasAllMatches = options.isSearching && shownOptions.length < OVERVIEW_VALUE_LIMIT;
    const hasMore = facetSize > shownOptions.length && !hasAllMatches;
    if (shownOptions.length === 0 && !hasMore) return null;

    return (
      <ChipSection title={FACET_LABELS[facet]}>
        {shownOptions.map((option) => (
          <FacetOptionChip key={option.value} {...option} onToggle={draft.toggleValue} />
        ))}
        {hasMore && (
          <Chip
            label={`All ${formatNumber(facetSize)}`}
            labelContext={FACET_LABELS[facet]}
            trailingIcon={ChevronRight}
            onPress={() => onShowAll({ facet, initialText: options.typedText })}
          />
        )}
      </ChipSection>
    );
  }

  return (
    <>
      {!isCompact && controls}
      <ScrollView keyboardShouldPersistTaps="handled">
        {isCompact && controls}
        <View style={[layout.column, styles.sections]}>
          <FacetStatus options={options} />
          {(showsAllFacets ? FACETS : LEADING_FACETS).map((facet) => (
            <Fragment key={facet}>
              {hasCounts && renderFacet(facet)}
              {showsLimits && facet === 'completion' && <WordLimits draft={draft} />}
            </Fragment>
          ))}
          {showsLimits && <DateLimits draft={draft} />}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.gutter },
});
