import {
  clearToasts,
  expireToast,
  runToastAction,
  showToast,
  useToastStore,
} from '@tuckleaf/state/toast-store';

function showUndoToast() {
  const onPress = jest.fn();
  const onExpire = jest.fn();
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress }, onExpire });
  return { toast: useToastStore.getState().toasts.at(-1), onPress, onExpire };
}

afterEach(clearToasts);

it('runs Undo once on a double tap', () => {
  const { toast, onPress } = showUndoToast();

  runToastAction(toast);
  runToastAction(toast);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('does not expire a toast whose Undo was pressed', () => {
  const { toast, onExpire } = showUndoToast();

  runToastAction(toast);
  expireToast(toast);

  expect(onExpire).not.toHaveBeenCalled();
});

it('keeps an Undo available when another toast appears', () => {
  const { toast, onPress } = showUndoToast();

  showToast({ message: 'Copied' });
  runToastAction(toast);

  expect(onPress).toHaveBeenCalled();
});
