import { FILTER_MODE_LABELS, FILTER_MODES } from '@tuckleaf/domain/filters';
import type { FacetOptions } from '@tuckleaf/state/library/useFacetOptions';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ErrorState } from '../../../components/ErrorState';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Skeleton } from '../../../components/Skeleton';
import { layout } from '../../../theme/layout';
import type { FilterDraft } from './useFilterDraft';

const MODE_OPTIONS = FILTER_MODES.map((value) => ({ value, label: FILTER_MODE_LABELS[value] }));

interface FacetControlsProps {
  searchLabel: string;
  draft: FilterDraft;
  options: FacetOptions;
}

/** The search field and the Include or Exclude switch above a facet's values. */
export function FacetControls({ searchLabel, draft, options }: FacetControlsProps) {
  return (
    <View style={[layout.column, styles.controls]}>
      <SearchField
        label={searchLabel}
        placeholder={searchLabel}
        value={options.typedText}
        onChangeText={options.setTypedText}
      />
      <SegmentedControl
        label="What choosing a value does"
        options={MODE_OPTIONS}
        value={draft.mode}
        onChange={draft.setMode}
      />
    </View>
  );
}

/** The loading, error or no-match state of a facet's values; nothing once there are values. */
export function FacetStatus({ options: { result } }: { options: FacetOptions }) {
  if (result.isError) return <ErrorState onRetry={() => void result.refetch()} />;
  if (result.data === undefined) return <Skeleton rowHeight={64} />;
  if (result.data.length > 0) return null;
  return (
    <AppText tone="textMuted">Nothing in your library has that name. Try fewer letters.</AppText>
  );
}

const styles = StyleSheet.create({ controls: { gap: 10, paddingBottom: 8 } });
