import type { FilterMode } from '@tuckleaf/domain/filters';

import type { ChipState } from '../../../components/Chip';

export function getChipState(mode: FilterMode | null): ChipState {
  if (mode === null) return 'default';
  return mode === 'include' ? 'selected' : 'excluded';
}
