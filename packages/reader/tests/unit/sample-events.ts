export const SECTION_COUNT = 3;
const POSITION = { sectionIndex: 1, textOffset: 40 };
export const BOUNDS = { top: 10.5, bottom: 38 };
const LOCATION = {
  position: POSITION,
  visibleEnd: POSITION,
  page: { number: 1, count: 2 },
  isAtStoryEnd: false,
  cause: 'turn',
};
export const RANGE = { sectionIndex: 2, startOffset: 4, endOffset: 9 };
export const IMAGE = { uri: 'data:image/png;base64,', description: 'A map', aspectRatio: 1.5 };
export const VALID_EVENTS = [
  { type: 'segmentRequested', requestId: 0, query: POSITION },
  { type: 'segmentRequested', requestId: 1, query: { sectionIndex: 0, segmentIndex: 'last' } },
  { type: 'locationChanged', location: LOCATION },
  { type: 'selectionChanged', selection: { range: RANGE, text: 'words', bounds: BOUNDS } },
  { type: 'highlightPressed', highlightId: 'a', bounds: BOUNDS },
  { type: 'linkPressed', sectionIndex: 0, href: '#note' },
  { type: 'imagePressed', image: IMAGE },
];
