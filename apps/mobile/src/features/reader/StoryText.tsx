import type { Highlight, Section } from '@tuckleaf/domain';
import type { DisplayedHighlight, ReaderImage, SectionRange } from '@tuckleaf/reader';
import { useMemo, useState } from 'react';

import { useSystemState } from '../../state/useSystemState';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { useAnnotationEditor } from '../annotations/useAnnotationEditor';
import { useAnnotations } from '../annotations/useAnnotations';
import { useDisplaySettings } from './display/useDisplaySettings';
import { useNameReplacements } from './names/useNameReplacements';
import { ExternalLinkSheet } from './sheets/ExternalLinkSheet';
import { ImageSheet } from './sheets/ImageSheet';
import { toSectionRange } from './state/initial-state';
import { useReader, useReaderState } from './state/useReader';
import { ReaderSurface } from './surface';

/** The newest highlight comes last, so it is painted over any that it overlaps. */
function toDisplayedHighlights(
  sections: readonly Section[],
  highlights: readonly Highlight[],
): DisplayedHighlight[] {
  return highlights
    .filter((highlight) => !highlight.orphaned)
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((highlight) => ({
      ...toSectionRange(sections, highlight),
      id: highlight.id,
      color: highlight.color,
    }));
}

function isSameRange(first: SectionRange, second: SectionRange): boolean {
  return (
    first.sectionIndex === second.sectionIndex &&
    first.startOffset === second.startOffset &&
    first.endOffset === second.endOffset
  );
}

/** Connects the surface to the Reader's state, settings and highlights. */
export function StoryText() {
  const {
    content,
    store,
    isReadOnly,
    attachSurface,
    handleLocationChange,
    recordJumpOrigin,
    openSheet,
    offerStoryEnd,
  } = useReader();
  const { editHighlight } = useAnnotationEditor();
  const [settings] = useDisplaySettings();
  const [linkUrl, setLinkUrl] = useState('');
  const [image, setImage] = useState<ReaderImage | null>(null);
  const mark = useReaderState((state) => state.mark);
  const spokenRange = useReaderState((state) => state.spokenRange);
  const { data: nameReplacements } = useNameReplacements();
  const storedHighlights = useAnnotations(content).data?.highlights;
  const highlights = useMemo(
    () => toDisplayedHighlights(content.sections, storedHighlights ?? []),
    [content, storedHighlights],
  );
  const isMarkHighlighted =
    mark !== null && highlights.some((highlight) => isSameRange(highlight, mark));

  return (
    <>
      <ReaderSurface
        ref={attachSurface}
        content={content}
        initialPosition={store.getInitialState().position}
        settings={settings}
        highlights={highlights}
        transientMark={isMarkHighlighted ? null : (mark ?? spokenRange)}
        nameReplacements={nameReplacements}
        isMotionReduced={useReducedMotion()}
        isScreenReaderEnabled={useSystemState('isScreenReaderEnabled')}
        onLocationChange={handleLocationChange}
        onSelectionChange={(selection) => store.setState({ selection })}
        onTurnPastEnd={offerStoryEnd}
        onCenterPress={() =>
          store.setState(({ controls }) => ({ controls: controls === 'hidden' ? 'all' : 'hidden' }))
        }
        onHighlightPress={(highlightId) => {
          if (!isReadOnly) editHighlight(highlightId);
        }}
        onInternalLinkFollow={() => recordJumpOrigin('link')}
        onExternalLinkPress={(url) => {
          setLinkUrl(url);
          openSheet('externalLink');
        }}
        onImagePress={(pressedImage) => {
          setImage(pressedImage);
          openSheet('image');
        }}
        onError={(error) => store.setState({ loadFailure: { error } })}
      />
      <ExternalLinkSheet url={linkUrl} />
      <ImageSheet image={image} />
    </>
  );
}
