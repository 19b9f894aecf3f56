import { describeApiError } from '@tuckleaf/domain/account';
import { Button, Notice } from '@tuckleaf/web-ui';
import { useState, useTransition, type ReactNode } from 'react';

import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  /** A rejection is shown in the dialog. */
  onConfirm: () => Promise<void> | void;
  onClose: () => void;
  children: ReactNode;
}

export function ConfirmDialog({
  title,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction() {
    try {
      await onConfirm();
    } catch (error) {
      setErrorMessage(describeApiError(error));
    }
  }

  const actions = (
    <>
      <Button variant="secondary" onClick={onClose}>
        Cancel
      </Button>
      <Button variant="danger" isBusy={isPending} onClick={() => startTransition(runAction)}>
        {confirmLabel}
      </Button>
    </>
  );
  return (
    <Dialog title={title} actions={actions} onClose={onClose}>
      {children}
      {errorMessage && !isPending && <Notice tone="error" title={errorMessage} />}
    </Dialog>
  );
}
