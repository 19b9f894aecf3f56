import { resolveLink } from '@tuckleaf/epub';

import type { ActionCommand, ReaderCommand, StateCommand } from './commands';
import { createContentProvider, describeStory, type ReaderContent } from './content-provider';
import {
  parseReaderEvent,
  type ReaderEvent,
  type ReaderImage,
  type ReaderLocation,
  type ReaderSelection,
  type SegmentQuery,
  type VerticalBounds,
} from './events';
import type { TextPosition } from './positions';

export interface ReaderListeners {
  onLocationChange: (location: ReaderLocation) => void;
  onSelectionChange: (selection: ReaderSelection | null) => void;
  /** The user tried to turn forward from the story's last page. */
  onTurnPastEnd: () => void;
  onCenterPress: () => void;
  onHighlightPress: (highlightId: string, bounds: VerticalBounds) => void;
  /** A link is about to move the reader away from `origin`. */
  onInternalLinkFollow: (origin: TextPosition) => void;
  onExternalLinkPress: (url: string) => void;
  onImagePress: (image: ReaderImage) => void;
  /** Content that the user asked for could not be displayed. A failed prefetch is not reported. */
  onError: (error: unknown) => void;
}

/** A loaded reader document and its listeners. */
export interface ReaderConnection {
  postMessage: (message: string) => void;
  listeners: ReaderListeners;
}

export interface ReaderBridge {
  /** Starts to load the section at the position, so that this overlaps the document's startup. */
  preloadContent(): void;
  /** Sends `command` unless it equals the previous one of its type. */
  setState(command: StateCommand): void;
  /** Sends `command`, or queues it until a document is ready. */
  sendAction(command: ActionCommand): void;
  /** Handles a message from the document. An invalid message is ignored. */
  receiveMessage(message: string, connection: ReaderConnection): void;
  /** Discards a terminated document. The next one opens at the last reported position. */
  disconnect(): void;
}

/** Creates the app's side of the message protocol for one story. */
export function createReaderBridge(
  content: ReaderContent,
  initialPosition: TextPosition,
): ReaderBridge {
  const provider = createContentProvider(content);
  const stateMessages = new Map<StateCommand['type'], string>();
  const queuedActions: ActionCommand[] = [];
  let postMessage: ReaderConnection['postMessage'] | null = null;
  let position = initialPosition;
  let lastLoadError: unknown = null;

  function sendCommand(command: ReaderCommand) {
    postMessage?.(JSON.stringify(command));
  }

  function openDocument(connection: ReaderConnection) {
    postMessage = connection.postMessage;
    for (const message of stateMessages.values()) postMessage(message);
    sendCommand({ type: 'open', story: describeStory(content), position });
    queuedActions.splice(0).forEach(sendCommand);
  }

  async function provideSegment(requestId: number, query: SegmentQuery) {
    const segment = await provider.loadSegment(query).catch((error: unknown) => {
      lastLoadError = error;
      return null;
    });
    sendCommand({ type: 'provideSegment', requestId, segment });
  }

  function followLink(sectionIndex: number, href: string, listeners: ReaderListeners) {
    const target = resolveLink(content.outline, sectionIndex, href);
    if (target?.kind === 'external') listeners.onExternalLinkPress(target.url);
    if (target?.kind !== 'internal') return;
    listeners.onInternalLinkFollow(position);
    const address = { sectionIndex: target.sectionIndex, segmentIndex: target.segmentIndex };
    sendCommand({ type: 'goToLinkTarget', address, anchor: target.anchor });
  }

  async function handleEvent(event: ReaderEvent, connection: ReaderConnection) {
    const { listeners } = connection;
    switch (event.type) {
      case 'ready':
        return openDocument(connection);
      case 'segmentRequested':
        return provideSegment(event.requestId, event.query);
      case 'imageRequested': {
        // The document shows a placeholder for an image that cannot be read.
        const uri = await provider.loadImageUri(event.path).catch(() => null);
        return sendCommand({ type: 'provideImage', requestId: event.requestId, uri });
      }
      case 'locationChanged':
        position = event.location.position;
        return listeners.onLocationChange(event.location);
      case 'selectionChanged':
        return listeners.onSelectionChange(event.selection);
      case 'turnedPastEnd':
        return listeners.onTurnPastEnd();
      case 'centerPressed':
        return listeners.onCenterPress();
      case 'highlightPressed':
        return listeners.onHighlightPress(event.highlightId, event.bounds);
      case 'linkPressed':
        return followLink(event.sectionIndex, event.href, listeners);
      case 'imagePressed':
        return listeners.onImagePress(event.image);
      case 'failed':
        listeners.onError(lastLoadError ?? new Error(event.message));
        lastLoadError = null;
    }
  }

  return {
    preloadContent() {
      // A failure recurs, and is reported, when the document requests the segment.
      provider.loadSegment(position).catch(() => null);
    },
    setState(command) {
      const message = JSON.stringify(command);
      if (message === stateMessages.get(command.type)) return;
      stateMessages.set(command.type, message);
      postMessage?.(message);
    },
    sendAction(command) {
      if (postMessage) sendCommand(command);
      else queuedActions.push(command);
    },
    receiveMessage(message, connection) {
      const event = parseReaderEvent(message, content.sections.length);
      if (event) handleEvent(event, connection).catch(connection.listeners.onError);
    },
    disconnect() {
      postMessage = null;
    },
  };
}
