import { act, render, waitFor } from '@testing-library/react-native';
import { readFixture } from '@tuckleaf/epub/dev/fixtures';
import { parseWholeEpub } from '@tuckleaf/epub/dev/parse-whole-epub';
import { DEFAULT_DISPLAY_SETTINGS } from '@tuckleaf/reader';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ReaderSurface } from '../../src/features/reader/surface';
import { PlatformProvider } from '../../src/state/usePlatform';
import { createTestDevice } from '../support/test-device';

const INITIAL_POSITION = { sectionIndex: 2, textOffset: 0 };
const LATER_POSITION = { sectionIndex: 3, textOffset: 120 };
const HIGHLIGHTS = [{ id: 'a', color: 'blue', sectionIndex: 2, startOffset: 0, endOffset: 5 }];

async function renderSurface() {
  const device = createTestDevice();
  const { sections, outline } = await parseWholeEpub(readFixture('wip-5-chapters.epub'));
  const props = {
    content: { sections, outline, loadSection: jest.fn(async (index) => sections[index]) },
    initialPosition: INITIAL_POSITION,
    settings: DEFAULT_DISPLAY_SETTINGS,
    highlights: HIGHLIGHTS,
    onLocationChange: jest.fn(),
    onSelectionChange: jest.fn(),
  };
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <PlatformProvider value={device.platform}>{children}</PlatformProvider>
    </GestureHandlerRootView>
  );
  const view = render(<ReaderSurface {...props} />, { wrapper });
  const setProps = (changes) => view.rerender(<ReaderSurface {...props} {...changes} />);
  return { device, host: device.readerHost, props, setProps };
}

test('reopens at the last position, with its highlights, after the system ends the WebView', async () => {
  const { host } = await renderSurface();
  act(() => host.moveTo(LATER_POSITION));
  host.commands.length = 0;

  act(() => host.terminate());

  expect(host.getLastCommand('open').position).toEqual(LATER_POSITION);
  expect(host.getLastCommand('setHighlights').highlights).toEqual(HIGHLIGHTS);
});

test('sends a changed setting without reopening the story', async () => {
  const { host, setProps } = await renderSurface();
  host.commands.length = 0;

  setProps({ settings: { ...DEFAULT_DISPLAY_SETTINGS, theme: 'night' } });

  expect(host.commands).toMatchObject([
    { type: 'setPresentation', presentation: { theme: 'night' } },
  ]);
});

test('follows the system text scale', async () => {
  const { device, host } = await renderSurface();

  act(() => device.settings.setState({ fontScale: 1.5 }));

  expect(host.getLastCommand('setPresentation').presentation.textScale).toBe(1.5);
});

test('answers a request from the section that it has preloaded', async () => {
  const { host, props } = await renderSurface();

  host.emitEvent({ type: 'segmentRequested', requestId: 7, query: INITIAL_POSITION });

  const segment = props.content.sections[2].segments[0];
  await waitFor(() =>
    expect(host.getLastCommand('provideSegment')).toMatchObject({ requestId: 7, segment }),
  );
  expect(props.content.loadSection).toHaveBeenCalledTimes(1);
});

test('ignores a location outside the story', async () => {
  const { host, props } = await renderSurface();
  props.onLocationChange.mockClear();

  host.moveTo({ sectionIndex: 99, textOffset: 0 });

  expect(props.onLocationChange).not.toHaveBeenCalled();
});
