import {
  expireToast,
  runToastAction,
  useToastStore,
  type Toast,
} from '@tuckleaf/state/toast-store';
import { Button, IconButton } from '@tuckleaf/web-ui';
import { X } from 'lucide-react';
import { useEffect, useRef } from 'react';

import styles from './ToastHost.module.css';

const TOAST_DURATION_MS = 10_000;
const IN_USE_SELECTOR = ':hover, :focus-visible, :has(:focus-visible)';

function ToastView({ toast }: { toast: Toast }) {
  const toastRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const intervalId = setInterval(() => {
      if (!toastRef.current?.matches(IN_USE_SELECTOR)) expireToast(toast);
    }, TOAST_DURATION_MS);
    return () => clearInterval(intervalId);
  }, [toast]);

  return (
    <div ref={toastRef} className={styles.toast}>
      <p>{toast.message}</p>
      {toast.action && (
        <Button variant="plain" size="compact" onClick={() => runToastAction(toast)}>
          {toast.action.label}
        </Button>
      )}
      <IconButton label="Dismiss" icon={X} onClick={() => expireToast(toast)} />
    </div>
  );
}

export function ToastHost() {
  const toasts = useToastStore((state) => state.toasts);
  return (
    <section aria-label="Notifications" aria-live="polite" className={styles.host}>
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </section>
  );
}
