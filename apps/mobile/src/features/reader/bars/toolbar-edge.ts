import type { VerticalBounds } from '@tuckleaf/reader';

/** Space for a selection handle, the system's menu and the toolbar, in points. */
const MIN_CLEARANCE = 200;

/** The system draws its menu beside the selection, so the toolbar takes an edge away from it. */
export function getToolbarEdge(selection: VerticalBounds, pageHeight: number): 'top' | 'bottom' {
  const spaceBelow = pageHeight - selection.bottom;
  return spaceBelow < MIN_CLEARANCE && selection.top > spaceBelow ? 'top' : 'bottom';
}
