import type { ComponentType } from 'react';

/** What the device provides to display the reader document. */
export interface ReaderHost {
  WebView: ComponentType;
}
