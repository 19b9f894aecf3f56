import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';

import { IconButton } from './Button';
import styles from './Dialog.module.css';

interface DialogProps {
  title: string;
  isFullHeight?: boolean;
  actions: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog for as long as it is mounted, and a bottom sheet in a narrow window. */
export function Dialog({ title, isFullHeight, actions, onClose, children }: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing the dialog before its removal returns the focus to the control that opened it.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      closedby="any"
      aria-labelledby={titleId}
      className={clsx(styles.dialog, isFullHeight && styles.fullHeight)}
      onCancel={onClose}
    >
      <div className={styles.header}>
        <h2 id={titleId} className="text-title">
          {title}
        </h2>
        <IconButton label="Close" icon={X} onClick={onClose} />
      </div>
      <div className={clsx('stack', styles.content)}>{children}</div>
      <div className={styles.actions}>{actions}</div>
    </dialog>
  );
}
