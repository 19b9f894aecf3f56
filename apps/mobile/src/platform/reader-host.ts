import type { ComponentType, Ref } from 'react';

export interface ReaderWebViewHandle {
  postMessage(message: string): void;
  requestFocus(): void;
}

export interface ReaderWebViewProps {
  ref: Ref<ReaderWebViewHandle>;
  onMessage: (message: string) => void;
  /** The system ended the document's process. The view is unusable until it is mounted again. */
  onTerminate: () => void;
  onLoadError: (error: Error) => void;
}

/** What the device provides to display the reader document. */
export interface ReaderHost {
  /** Loads the reader document when it mounts, and fills its parent. */
  WebView: ComponentType<ReaderWebViewProps>;
}
