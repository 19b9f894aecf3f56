import type { LibraryView } from '@tuckleaf/domain/filters';
import { useCallback, useState } from 'react';

/** In rem, so that larger text gives fewer columns. */
const CELL_SIZES = { list: { minWidth: 21, height: 9 }, grid: { minWidth: 10, height: 21 } };
const MIN_PHONE_TILE_WIDTH = 8;

/** Measures the element that `measureList` is attached to, and derives its columns. */
export function useListGeometry(layout: LibraryView['layout']) {
  const [{ width, offsetTop, fontSize }, setGeometry] = useState({
    width: 0,
    offsetTop: 0,
    fontSize: 16,
  });

  const measureList = useCallback((element: HTMLDivElement) => {
    const updateGeometry = () =>
      setGeometry({
        width: element.clientWidth,
        offsetTop: element.offsetTop,
        fontSize: parseFloat(getComputedStyle(document.documentElement).fontSize),
      });
    updateGeometry();
    const observer = new ResizeObserver(updateGeometry);
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  const { minWidth, height } = CELL_SIZES[layout];
  const remWidth = width / fontSize;
  const minColumnCount = layout === 'grid' && remWidth >= 2 * MIN_PHONE_TILE_WIDTH ? 2 : 1;
  const columnCount = Math.max(minColumnCount, Math.floor(remWidth / minWidth));
  return { measureList, columnCount, offsetTop, estimatedRowHeight: height * fontSize };
}
