import { createReaderBridge, type ReaderBridge } from '@tuckleaf/reader';
import { useEffect, useState } from 'react';

import { useSystemState } from '../../../state/useSystemState';
import type { ReaderSurfaceProps } from './types';

/** Creates the bridge to the reader document, and keeps the document's state equal to the props. */
export function useReaderBridge(props: ReaderSurfaceProps): ReaderBridge {
  const { settings, highlights, transientMark, nameReplacements } = props;
  const { isMotionReduced, isScreenReaderEnabled } = props;
  const { top, right, bottom, left } = props.insets;
  const textScale = useSystemState('fontScale');
  const [bridge] = useState(() => createReaderBridge(props.content, props.initialPosition));

  useEffect(() => bridge.preloadContent(), [bridge]);

  useEffect(() => {
    const insets = { top, right, bottom, left };
    bridge.setState({
      type: 'setPresentation',
      presentation: { ...settings, textScale, insets, isMotionReduced, isScreenReaderEnabled },
    });
  }, [
    bridge,
    settings,
    textScale,
    top,
    right,
    bottom,
    left,
    isMotionReduced,
    isScreenReaderEnabled,
  ]);

  useEffect(() => {
    bridge.setState({ type: 'setHighlights', highlights });
  }, [bridge, highlights]);

  useEffect(() => {
    bridge.setState({ type: 'setTransientMark', range: transientMark ?? null });
  }, [bridge, transientMark]);

  useEffect(() => {
    bridge.setState({ type: 'setNameReplacements', replacements: nameReplacements ?? [] });
  }, [bridge, nameReplacements]);

  return bridge;
}
