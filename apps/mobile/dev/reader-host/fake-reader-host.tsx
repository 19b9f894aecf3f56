import type { ReaderCommand, ReaderEvent, ReaderLocation, TextPosition } from '@tuckleaf/reader';
import { useEffect, useImperativeHandle } from 'react';

import type { ReaderHost, ReaderWebViewProps } from '../../src/platform/reader-host';

type CommandOfType<Type> = Extract<ReaderCommand, { type: Type }>;

/** A reader document that displays nothing, for tests to script. */
interface FakeReaderHost extends ReaderHost {
  /** Everything that the app has sent, oldest first. */
  commands: ReaderCommand[];
  getLastCommand<Type extends ReaderCommand['type']>(type: Type): CommandOfType<Type> | undefined;
  emitEvent(event: ReaderEvent): void;
  /** Reports a page turn to `position`. */
  moveTo(position: TextPosition, overrides?: Partial<ReaderLocation>): void;
  /** Acts as if the system had ended the WebView's process. */
  terminate(): void;
}

export function createFakeReaderHost(): FakeReaderHost {
  const commands: ReaderCommand[] = [];
  const mountedViews = new Set<Omit<ReaderWebViewProps, 'ref'>>();

  function emitEvent(event: ReaderEvent) {
    for (const view of [...mountedViews]) view.onMessage(JSON.stringify(event));
  }

  function moveTo(position: TextPosition, overrides?: Partial<ReaderLocation>) {
    const location: ReaderLocation = {
      position,
      visibleEnd: position,
      page: { number: 1, count: 1 },
      isAtStoryEnd: false,
      cause: 'turn',
      ...overrides,
    };
    emitEvent({ type: 'locationChanged', location });
  }

  function postMessage(message: string) {
    const command = JSON.parse(message) as ReaderCommand;
    commands.push(command);
    if (command.type === 'open') moveTo(command.position, { cause: 'open' });
    if (command.type === 'goTo') moveTo(command.position, { cause: 'jump' });
    if (command.type === 'clearSelection') emitEvent({ type: 'selectionChanged', selection: null });
    if (command.type === 'revealRange') {
      const { sectionIndex, startOffset: textOffset } = command.range;
      moveTo({ sectionIndex, textOffset }, { cause: 'reveal' });
    }
  }

  function FakeWebView({ ref, ...listeners }: ReaderWebViewProps) {
    useImperativeHandle(ref, () => ({ postMessage, requestFocus: () => undefined }), []);
    useEffect(() => {
      mountedViews.add(listeners);
      return () => void mountedViews.delete(listeners);
    });
    useEffect(() => emitEvent({ type: 'ready' }), []);
    return null;
  }

  return {
    WebView: FakeWebView,
    commands,
    emitEvent,
    moveTo,
    getLastCommand: <Type extends ReaderCommand['type']>(type: Type) =>
      commands.filter((command): command is CommandOfType<Type> => command.type === type).at(-1),
    terminate: () => [...mountedViews].forEach((view) => view.onTerminate()),
  };
}
