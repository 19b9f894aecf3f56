import { READER_THEMES } from '@tuckleaf/theme';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ReaderWebViewHandle } from '../../../platform/reader-host';
import { usePlatform } from '../../../state/usePlatform';
import type { ReaderSurfaceProps } from './types';
import { useReaderBridge } from './useReaderBridge';
import { useSwipeGesture } from './useSwipeGesture';

/** Displays a story's text in a WebView, which stays mounted across chapters and settings. */
export function ReaderSurface({ ref, ...props }: ReaderSurfaceProps) {
  const { settings, isScreenReaderEnabled } = props;
  const { WebView } = usePlatform().readerHost;
  const webViewRef = useRef<ReaderWebViewHandle>(null);
  const [terminationCount, setTerminationCount] = useState(0);
  const [hasSelection, setHasSelection] = useState(false);
  const bridge = useReaderBridge(props);
  const isPaged = settings.mode === 'paged' && !isScreenReaderEnabled;
  const swipeGesture = useSwipeGesture(bridge, isPaged && !hasSelection);

  useImperativeHandle(
    ref,
    () => ({
      goTo: (position) => bridge.sendAction({ type: 'goTo', position }),
      revealRange: (range) => bridge.sendAction({ type: 'revealRange', range }),
      turnPage: (direction) => bridge.sendAction({ type: 'turnPage', direction }),
      clearSelection: () => bridge.sendAction({ type: 'clearSelection' }),
      focusText() {
        if (!isScreenReaderEnabled) return;
        webViewRef.current?.requestFocus();
        bridge.sendAction({ type: 'focusText' });
      },
    }),
    [bridge, isScreenReaderEnabled],
  );

  const handleSelectionChange: ReaderSurfaceProps['onSelectionChange'] = (selection) => {
    setHasSelection(selection !== null);
    props.onSelectionChange(selection);
  };

  function handleMessage(message: string) {
    bridge.receiveMessage(message, {
      postMessage: (command) => webViewRef.current?.postMessage(command),
      listeners: { ...props, onSelectionChange: handleSelectionChange },
    });
  }

  function handleTerminate() {
    bridge.disconnect();
    handleSelectionChange(null);
    setTerminationCount((count) => count + 1);
  }

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        collapsable={false}
        style={[
          styles.surface,
          { backgroundColor: READER_THEMES[settings.theme].palette.background },
        ]}
      >
        <WebView
          key={terminationCount}
          ref={webViewRef}
          onMessage={handleMessage}
          onTerminate={handleTerminate}
          onLoadError={props.onError}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
