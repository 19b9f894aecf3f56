import type { FacetOption, FacetValue } from '@tuckleaf/domain/filters';
import { memo } from 'react';

import { Chip } from '../../../components/Chip';
import { getChipState } from './chip-state';

interface FacetOptionChipProps extends FacetOption {
  onToggle: (facetValue: FacetValue) => void;
}

export const FacetOptionChip = memo(function FacetOptionChip({
  onToggle,
  ...option
}: FacetOptionChipProps) {
  return (
    <Chip
      role="checkbox"
      label={option.label}
      count={option.storyCount ?? undefined}
      state={getChipState(option.mode)}
      onPress={() => onToggle(option)}
    />
  );
});
