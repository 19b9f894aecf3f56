import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { readerHost } from '../../../src/native/reader-host';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ MainBundlePath: '/Bundle/Tuckleaf Dev.app' }));

function renderWebView() {
  const listeners = { onMessage: jest.fn(), onTerminate: jest.fn(), onLoadError: jest.fn() };
  render(<readerHost.WebView ref={null} {...listeners} />);
  return listeners;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'file:///Bundle/Tuckleaf%20Dev.app/reader/index.html'],
  ['android', 'file:///android_asset/reader/index.html'],
])('loads the packaged document on %s', (platformName, url) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  renderWebView();

  expect(screen.root.props.source).toEqual({ uri: url });
  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(true);
});

test('refuses to navigate to any other URL', () => {
  renderWebView();

  const url = 'https://example.invalid/reader/index.html';
  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(false);
});

test("passes on the document's messages", () => {
  const { onMessage } = renderWebView();

  fireEvent(screen.root, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s', (eventName) => {
  const { onTerminate } = renderWebView();

  fireEvent(screen.root, eventName, { nativeEvent: {} });

  expect(onTerminate).toHaveBeenCalledTimes(1);
});

test('reports a document that fails to load', () => {
  const { onLoadError } = renderWebView();

  const nativeEvent = { description: 'net::ERR_FILE_NOT_FOUND' };
  fireEvent(screen.root, 'error', { nativeEvent, preventDefault: jest.fn() });

  expect(onLoadError).toHaveBeenCalledWith(new Error('net::ERR_FILE_NOT_FOUND'));
});
