import type { SegmentData } from '../../commands';
import type { ReaderFont } from '../../display-settings';
import type { SegmentQuery } from '../../events';
import { createPromiseCache } from '../../promise-cache';
import { requestSegment, runInBackground } from '../channel';
import { flow } from '../elements';
import { loadFontFaces } from '../fonts';
import { applyDecorations, type Decorations, NO_DECORATIONS } from './decorations';
import { applyFolding, resetDisclosures } from './disclosures';
import { createSegmentView, getAddressKey, type SegmentView } from './segment-view';

const CACHED_VIEW_COUNT = 16;
/** About the text on a phone's screen at the default size. */
const SCREEN_TEXT_LENGTH = 900;

/** Everything that changes a segment's DOM or the fonts that it needs. */
interface SegmentOptions extends Decorations {
  font: ReaderFont;
  foldsAuthorNotes: boolean;
}

const cachedViews = createPromiseCache<string, SegmentView>(CACHED_VIEW_COUNT);
const viewsByElement = new WeakMap<Element, SegmentView>();
const loadedFonts = new WeakMap<SegmentView, ReaderFont>();
let options: SegmentOptions = { ...NO_DECORATIONS, font: 'system', foldsAuthorNotes: false };

/** Lists the segments that are in the document, in reading order. */
export function listMountedViews(): SegmentView[] {
  return Array.from(flow.children).flatMap((element) => viewsByElement.get(element) ?? []);
}

export function findMountedView(query: SegmentQuery): SegmentView | undefined {
  return listMountedViews().find((view) => matchesQuery(view, query));
}

function matchesQuery(view: SegmentView, query: SegmentQuery): boolean {
  if (view.sectionIndex !== query.sectionIndex) return false;
  if ('textOffset' in query) {
    return view.startOffset <= query.textOffset && query.textOffset < view.endOffset;
  }
  return view.segmentIndex === query.segmentIndex;
}

/** Requests the next segment at once if a screen that starts at `textOffset` may reach it. */
function readAhead(segment: SegmentData, textOffset: number) {
  const segmentIndex = segment.segmentIndex + 1;
  if (segmentIndex < segment.segmentCount && segment.endOffset - textOffset < SCREEN_TEXT_LENGTH) {
    runInBackground(() => loadView({ sectionIndex: segment.sectionIndex, segmentIndex }));
  }
}

async function findOrCreateView(query: SegmentQuery, data?: SegmentData): Promise<SegmentView> {
  const mountedView = findMountedView(query);
  if (mountedView) return mountedView;

  const { sectionIndex } = query;
  if ('textOffset' in query || query.segmentIndex === 'last') {
    const segment = await requestSegment(query);
    if ('textOffset' in query) readAhead(segment, query.textOffset);
    return findOrCreateView({ sectionIndex, segmentIndex: segment.segmentIndex }, segment);
  }
  const address = { sectionIndex, segmentIndex: query.segmentIndex };
  return cachedViews.getOrLoad(getAddressKey(address), async () => {
    const view = await createSegmentView(data ?? (await requestSegment(address)));
    viewsByElement.set(view.element, view);
    return view;
  });
}

function applyOptions(view: SegmentView) {
  applyDecorations(view, options);
  applyFolding(view.element, options.foldsAuthorNotes);
}

export async function loadViewFont(view: SegmentView, font: ReaderFont): Promise<void> {
  if (loadedFonts.get(view) === font) return;
  await loadFontFaces(font, view.element);
  loadedFonts.set(view, font);
}

/** Resolves with a view whose layout is final as soon as it is mounted. */
export async function loadView(query: SegmentQuery): Promise<SegmentView> {
  const view = await findOrCreateView(query);
  await loadViewFont(view, options.font);
  applyOptions(view);
  return view;
}

export function updateSegmentOptions(changes: Partial<SegmentOptions>): void {
  const previousOptions = options;
  options = { ...options, ...changes };
  if (options.foldsAuthorNotes !== previousOptions.foldsAuthorNotes) resetDisclosures();
  listMountedViews().forEach(applyOptions);
}
