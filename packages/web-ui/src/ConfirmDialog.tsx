import { describeApiError } from '@tuckleaf/domain/account';
import { useState, useTransition, type ReactNode } from 'react';

import { Button, type ButtonAppearance } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  confirmVariant?: ButtonAppearance['variant'];
  /** A rejection is shown in the dialog. */
  onConfirm: () => Promise<void> | void;
  onClose: () => void;
  children: ReactNode;
}

export function ConfirmDialog({
  title,
  confirmLabel,
  confirmVariant = 'danger',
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
      <Button
        variant={confirmVariant}
        isBusy={isPending}
        onClick={() => startTransition(runAction)}
      >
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
