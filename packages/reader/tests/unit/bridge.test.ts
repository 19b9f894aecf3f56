import { expect, test, vi } from 'vitest';

import { createReaderBridge } from '../../src';

const POSITION = { sectionIndex: 0, textOffset: 0 };
const CONTENT = { sections: [{ kind: 'chapter', textLength: 9 }], outline: {} };

function connectDocument(bridge) {
  const postMessage = vi.fn();
  bridge.receiveMessage('{"type":"ready"}', { postMessage, listeners: {} });
  return () => postMessage.mock.calls.map(([message]) => JSON.parse(message).type);
}

test('a new document receives the state, the story, and then the queued actions', () => {
  const bridge = createReaderBridge(CONTENT, POSITION);
  bridge.sendAction({ type: 'focusText' });
  bridge.setState({ type: 'setHighlights', highlights: [] });

  const listSentTypes = connectDocument(bridge);

  expect(listSentTypes()).toEqual(['setHighlights', 'open', 'focusText']);
});

test('unchanged state is not sent again', () => {
  const bridge = createReaderBridge(CONTENT, POSITION);
  const listSentTypes = connectDocument(bridge);

  bridge.setState({ type: 'setNameReplacements', replacements: [] });
  bridge.setState({ type: 'setNameReplacements', replacements: [] });

  expect(listSentTypes()).toEqual(['open', 'setNameReplacements']);
});
