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

it('keeps an Undo available while other toasts come and go', () => {
  const { toast, onPress } = showUndoToast();

  for (const message of ['Copied', 'Saved', 'Added']) showToast({ message });
  runToastAction(toast);

  expect(onPress).toHaveBeenCalled();
});

it('shows a repeated message once', () => {
  showToast({ message: 'Still working' });
  showToast({ message: 'Still working' });

  expect(useToastStore.getState().toasts).toHaveLength(1);
});
