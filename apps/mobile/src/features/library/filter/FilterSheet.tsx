import { applyFilter } from '@tuckleaf/domain/filters';
import { formatNumber, formatStoryCount } from '@tuckleaf/domain/format';
import { useStoryCount } from '@tuckleaf/state/library/useLiveQuery';
import { showToast } from '@tuckleaf/state/toast-store';
import { SPACING } from '@tuckleaf/theme';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { useLibraryView } from '../useLibraryView';
import { FacetOverview } from './FacetOverview';
import { FacetValueList, type FacetListing } from './FacetValueList';
import { useFilterDraft } from './useFilterDraft';

interface FilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** The Library's search text, which the counts include. */
  searchText: string;
}

export function FilterSheet({ isOpen, ...props }: FilterSheetProps) {
  const [listing, setListing] = useState<FacetListing | null>(null);
  const closeListing = listing ? () => setListing(null) : undefined;
  return (
    <Sheet
      isOpen={isOpen}
      title="Filter"
      size="full"
      onClose={props.onClose}
      onBack={closeListing}
      onClosed={closeListing}
    >
      <FilterEditor {...props} listing={listing} setListing={setListing} />
    </Sheet>
  );
}

interface FilterEditorProps extends Omit<FilterSheetProps, 'isOpen'> {
  listing: FacetListing | null;
  setListing: (listing: FacetListing | null) => void;
}

function FilterEditor({ searchText, listing, setListing, onClose }: FilterEditorProps) {
  const { palette } = useTheme();
  const [view, setView] = useLibraryView();
  const formatTotal = useIsLargeText() ? formatNumber : formatStoryCount;
  const draft = useFilterDraft({ filter: view.filter, searchText });
  const { data: storyCount } = useStoryCount(draft.query);
  const [limitError] = Object.values(draft.limitErrors);

  function openListing(nextListing: FacetListing) {
    // Typing would otherwise go on in the field that the list covers.
    Keyboard.dismiss();
    setListing(nextListing);
  }

  function applyDraft() {
    // The field with the error may be scrolled out of view.
    if (limitError !== undefined) return showToast({ message: limitError });
    setView(applyFilter(view, draft.query.filter));
    onClose();
  }

  return (
    <>
      <View style={layout.fill}>
        {/* The overview stays mounted under a facet's list, to keep its scroll position. */}
        <View aria-hidden={listing !== null} style={layout.fill}>
          <FacetOverview draft={draft} onShowAll={openListing} />
        </View>
        {listing && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.surface }]}>
            <FacetValueList {...listing} draft={draft} onBack={() => setListing(null)} />
          </View>
        )}
      </View>
      <View style={[layout.column, styles.footer, { borderColor: palette.border }]}>
        <Button label="Clear" variant="secondary" onPress={draft.clearFilter} />
        <Button
          label={storyCount === undefined ? 'Apply' : `Apply · ${formatTotal(storyCount)}`}
          onPress={applyDraft}
          style={layout.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
});
