import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ReaderHost, ReaderWebViewProps } from '../platform/reader-host';

/** The library passes a URL outside this list to the browser, so every URL must be inside it. */
const ALL_ORIGINS = ['*'];

/** The native projects copy `packages/reader/dist/reader` to this directory. */
function getAssetDirectoryUrl(): string {
  return Platform.OS === 'ios'
    ? `file://${encodeURI(MainBundlePath ?? '')}/reader/`
    : 'file:///android_asset/reader/';
}

/** iOS may report the bundle's path with or without its `/private` prefix. */
function isDocumentUrl(url: string): boolean {
  return url.startsWith('file:///') && url.endsWith('/reader/index.html');
}

function ReaderWebView({ ref, onMessage, onTerminate, onLoadError }: ReaderWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const directoryUrl = getAssetDirectoryUrl();

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: `${directoryUrl}index.html` }}
      allowingReadAccessToURL={directoryUrl}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => isDocumentUrl(url)}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      onError={(event) => {
        // Suppresses the library's own error view.
        event.preventDefault();
        onLoadError(new Error(event.nativeEvent.description));
      }}
      // The document applies the system text scale; Android would apply it a second time.
      textZoom={100}
      // An element inside the document scrolls, never the WebView itself.
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      contentMode="mobile"
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

export const readerHost: ReaderHost = { WebView: ReaderWebView };
