import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { useScrollEndStyle } from '../theme/useScrollEndStyle';

/** FlashList would otherwise follow a row that moves, and insert a new first row out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A recycling list that is the scrolling body of a screen, or of a full-height sheet. */
export function AppList<Item>({
  contentContainerStyle,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[useScrollEndStyle(), contentContainerStyle]}
      {...props}
    />
  );
}
