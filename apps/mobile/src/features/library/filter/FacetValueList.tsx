import { FACET_LABELS, type Facet } from '@tuckleaf/domain/filters';
import { useFacetOptions } from '@tuckleaf/state/library/useFacetOptions';
import { SPACING } from '@tuckleaf/theme';
import { ChevronLeft } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../../components/AppList';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../theme/layout';
import { useIsCompactHeight } from '../../../theme/useIsCompactHeight';
import { FacetControls, FacetStatus } from './FacetControls';
import { FacetOptionRow } from './FacetOptionRow';
import type { FilterDraft } from './useFilterDraft';

const INITIAL_VALUE_COUNT = 50;

export interface FacetListing {
  facet: Facet;
  /** The text that the search field starts with. */
  initialText: string;
}

interface FacetValueListProps extends FacetListing {
  draft: FilterDraft;
  onBack: () => void;
}

/** Every value of one facet, most frequent first, loaded as the list scrolls. */
export function FacetValueList({ facet, initialText, draft, onBack }: FacetValueListProps) {
  const isCompact = useIsCompactHeight();
  const [limit, setLimit] = useState(INITIAL_VALUE_COUNT);
  const options = useFacetOptions({ query: draft.query, facets: [facet], limit }, initialText);
  const searchLabel = `Search ${FACET_LABELS[facet].toLowerCase()}`;

  const header = (
    <>
      <View style={styles.titleRow}>
        <IconButton label="Back to all filters" icon={ChevronLeft} onPress={onBack} />
        <AppText role="heading" variant="heading" style={layout.fill}>
          {FACET_LABELS[facet]}
        </AppText>
      </View>
      <FacetControls searchLabel={searchLabel} draft={draft} options={options} />
    </>
  );

  return (
    <>
      {!isCompact && header}
      <AppList
        data={options.getOptions(facet)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => <FacetOptionRow option={item} onToggle={draft.toggleValue} />}
        ListHeaderComponent={isCompact ? header : null}
        ListFooterComponent={
          <View style={layout.column}>
            <FacetStatus options={options} />
          </View>
        }
        onEndReached={() => {
          if (options.result.data?.length === limit) setLimit(limit * 2);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
});
