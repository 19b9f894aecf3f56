import { create } from 'zustand';

const MAX_VISIBLE_TOASTS = 3;

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called when the toast ends without its action having been pressed. */
  onExpire?: () => void;
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastState {
  toasts: Toast[];
  /** The mounted hosts in stacking order. Only the last one displays the toasts. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toasts: [], hostIds: [] }));

let lastToastId = 0;

/** A repeated message replaces itself. At the limit, a toast that offers Undo is the last to go. */
function findReplacedToast(toasts: readonly Toast[], message: string): Toast | undefined {
  const plainToasts = toasts.filter((toast) => !toast.action);
  const repeatedToast = plainToasts.find((toast) => toast.message === message);
  if (toasts.length < MAX_VISIBLE_TOASTS) return repeatedToast;
  return repeatedToast ?? plainToasts[0] ?? toasts[0];
}

export function showToast(options: ToastOptions): void {
  const replacedToast = findReplacedToast(useToastStore.getState().toasts, options.message);
  if (replacedToast) expireToast(replacedToast);
  lastToastId += 1;
  useToastStore.setState((state) => ({
    toasts: [...state.toasts, { ...options, id: lastToastId }],
  }));
}

/** Removes `toast` and calls `onEnd`, unless the toast has already ended. */
function endToast(toast: Toast, onEnd: (() => void) | undefined): void {
  const { toasts } = useToastStore.getState();
  if (!toasts.includes(toast)) return;
  useToastStore.setState({ toasts: toasts.filter((other) => other !== toast) });
  onEnd?.();
}

export function expireToast(toast: Toast): void {
  endToast(toast, toast.onExpire);
}

export function runToastAction(toast: Toast): void {
  endToast(toast, toast.action?.onPress);
}

export function clearToasts(): void {
  useToastStore.setState({ toasts: [] });
}
