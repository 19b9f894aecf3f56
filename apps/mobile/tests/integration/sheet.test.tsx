import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createPreferenceStore } from '@tuckleaf/state/preference-store';
import { clearToasts, showToast } from '@tuckleaf/state/toast-store';
import { PreferenceProvider } from '@tuckleaf/state/usePreference';
import { DeviceEventEmitter, Dimensions, Modal, Platform, TextInput } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Sheet, type SheetProps } from '../../src/components/Sheet';
import { SheetQueueProvider } from '../../src/components/SheetQueueProvider';
import { TextField } from '../../src/components/TextField';
import { ToastHost } from '../../src/components/ToastHost';
import { PlatformProvider } from '../../src/state/usePlatform';
import { createTestDevice } from '../support/test-device';

const PORTRAIT_WINDOW = Dimensions.get('window');

function renderInProviders(element) {
  const { platform } = createTestDevice();
  const preferences = createPreferenceStore(platform.keyValueStore);
  const wrapper = ({ children }) => (
    <PlatformProvider value={platform}>
      <PreferenceProvider value={preferences}>
        <SheetQueueProvider>{children}</SheetQueueProvider>
      </PreferenceProvider>
    </PlatformProvider>
  );
  render(element, { wrapper });
}

function TestSheet({ title = 'Sheet', children, ...props }: Partial<SheetProps>) {
  return (
    <Sheet isOpen title={title} onClose={jest.fn()} {...props}>
      <AppText>{`${title} body`}</AppText>
      {children}
    </Sheet>
  );
}

function showKeyboard(screenY: number) {
  return act(async () => {
    for (const eventName of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY, height: 200 } });
    }
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await act(async () => {
    clearToasts();
    DeviceEventEmitter.emit('keyboardDidHide');
    Dimensions.set({ window: PORTRAIT_WINDOW });
  });
});

test('a sheet waits for an open sibling to close', async () => {
  const renderSiblings = (isFirstOpen: boolean) => (
    <>
      <TestSheet title="First" isOpen={isFirstOpen} />
      <TestSheet title="Second" />
    </>
  );
  renderInProviders(renderSiblings(true));
  await screen.findByText('First body');
  expect(screen.queryByText('Second body')).toBeNull();

  screen.rerender(renderSiblings(false));

  await screen.findByText('Second body');
  expect(screen.queryByText('First body')).toBeNull();
});

test('a sheet inside another is presented on top of it', async () => {
  renderInProviders(
    <TestSheet title="Outer">
      <TestSheet title="Inner" />
    </TestSheet>,
  );

  expect(await screen.findByText('Inner body')).toBeOnTheScreen();
});

test('a sheet that is unmounted while open lets the next one open', async () => {
  renderInProviders(<TestSheet key="first" title="First" />);
  await screen.findByText('First body');

  screen.rerender(<TestSheet key="second" title="Second" />);

  expect(await screen.findByText('Second body')).toBeOnTheScreen();
});

test('onClosed is called only after the modal is unmounted', async () => {
  const onClosed = jest.fn(() => screen.UNSAFE_queryByType(Modal));
  renderInProviders(<TestSheet onClosed={onClosed} />);
  await screen.findByText('Sheet body');

  screen.rerender(<TestSheet isOpen={false} onClosed={onClosed} />);

  await waitFor(() => expect(onClosed).toHaveReturnedWith(null));
});

test("Android's back button calls onBack in place of onClose", async () => {
  const handlers = { onBack: jest.fn(), onClose: jest.fn() };
  renderInProviders(<TestSheet {...handlers} />);

  fireEvent(await screen.findByText('Sheet body'), 'requestClose');

  expect(handlers.onBack).toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});

test('on Android, a field is focused after its sheet has entered', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const focus = jest.spyOn(TextInput.prototype, 'focus');

  renderInProviders(
    <TestSheet>
      <TextField label="Name" autoFocus />
    </TestSheet>,
  );

  expect(await screen.findByLabelText('Name')).toHaveProp('autoFocus', false);
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
});

test("in landscape, the keyboard hides a sheet's header", async () => {
  Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } });
  renderInProviders(<TestSheet />);
  await screen.findByRole('heading');

  await showKeyboard(190);

  expect(screen.queryByRole('heading')).toBeNull();
});

test('a toast clears a keyboard that was already shown', async () => {
  renderInProviders(<ToastHost />);
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  fireEvent(screen.root, 'layout', { persist: jest.fn(), nativeEvent: { layout } });
  await showKeyboard(500);

  await act(async () => showToast({ message: 'Not saved' }));

  expect(screen.root).toContainElement(screen.getByText('Not saved'));
  expect(screen.root).toHaveStyle({ paddingBottom: 344 });
});
