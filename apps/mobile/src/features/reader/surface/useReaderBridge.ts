import { createReaderBridge, type ReaderBridge } from '@tuckleaf/reader';
import { SPACING } from '@tuckleaf/theme';
import { useEffect, useState } from 'react';

import { useSystemState } from '../../../state/useSystemState';
import type { ReaderSurfaceProps } from './types';

/** The bars and the safe area are outside the surface. */
const TEXT_INSETS = { top: SPACING.xs, right: 0, bottom: 0, left: 0 };

/** Creates the bridge to the reader document, and keeps the document's state equal to the props. */
export function useReaderBridge(props: ReaderSurfaceProps): ReaderBridge {
  const { settings, highlights, transientMark, nameReplacements } = props;
  const { isMotionReduced, isScreenReaderEnabled } = props;
  const textScale = useSystemState('fontScale');
  const [bridge] = useState(() => createReaderBridge(props.content, props.initialPosition));

  useEffect(() => bridge.preloadContent(), [bridge]);

  useEffect(() => {
    bridge.setState({
      type: 'setPresentation',
      presentation: {
        ...settings,
        textScale,
        insets: TEXT_INSETS,
        isMotionReduced,
        isScreenReaderEnabled,
      },
    });
  }, [bridge, settings, textScale, isMotionReduced, isScreenReaderEnabled]);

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
