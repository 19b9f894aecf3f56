import { Button, type ButtonAppearance } from '@tuckleaf/web-ui';
import { useId, type ReactNode } from 'react';

interface ConfirmSheetProps {
  title: string;
  confirmLabel: string;
  variant?: ButtonAppearance['variant'];
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

const openModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** A modal question that is open while it is mounted. */
export function ConfirmSheet({
  title,
  confirmLabel,
  variant,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const titleId = useId();
  return (
    <dialog ref={openModal} aria-labelledby={titleId} onClose={onClose}>
      <form method="dialog" className="stack">
        <h2 id={titleId} className="text-heading">
          {title}
        </h2>
        <p className="text-muted">{children}</p>
        <div className="button-row">
          <Button type="submit" variant="secondary">
            Cancel
          </Button>
          <Button type="submit" variant={variant} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </div>
      </form>
    </dialog>
  );
}
