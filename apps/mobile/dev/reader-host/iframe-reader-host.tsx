import { useEffect, useImperativeHandle, useRef } from 'react';
import readerDocument from 'virtual:reader-document';

import type { ReaderHost, ReaderWebViewProps } from '../../src/platform/reader-host';
import { forwardTouches } from './forward-touches';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** It precedes the document's content security policy, which therefore does not block it. */
const BRIDGE_SCRIPT = '<script>window.ReactNativeWebView = parent</script>';

/** Points the document's fonts at blobs, which load while the browser is offline. */
async function createOfflineHtml(): Promise<string> {
  let html = readerDocument.html.replace('font-src file:', 'font-src blob:');
  await Promise.all(
    readerDocument.fonts.map(async ({ url, base64 }) => {
      const response = await fetch(`data:font/woff2;base64,${base64}`);
      const blobUrl = URL.createObjectURL(await response.blob());
      html = html.replace(url, blobUrl);
    }),
  );
  return html;
}

/** Displays the phone's reader document in an iframe. */
export async function createIframeReaderHost(): Promise<ReaderHost> {
  const html = (await createOfflineHtml()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);

  function ReaderFrame({ ref, onMessage }: ReaderWebViewProps) {
    const frameRef = useRef<HTMLIFrameElement>(null);

    useImperativeHandle(
      ref,
      () => ({
        postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message),
        requestFocus: () => frameRef.current?.focus(),
      }),
      [],
    );

    useEffect(() => {
      function handleMessage({ source, data }: MessageEvent<string>) {
        if (source === frameRef.current?.contentWindow) onMessage(data);
      }
      window.addEventListener('message', handleMessage);
      return () => window.removeEventListener('message', handleMessage);
    }, [onMessage]);

    return (
      <iframe
        ref={frameRef}
        title="Story text"
        srcDoc={html}
        style={FRAME_STYLE}
        onLoad={(event) => forwardTouches(event.currentTarget)}
      />
    );
  }

  return { WebView: ReaderFrame };
}
