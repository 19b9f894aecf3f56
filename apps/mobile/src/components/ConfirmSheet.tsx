import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called together with `onClose` when the user confirms. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...props
}: ConfirmSheetProps) {
  function confirmAndClose() {
    onConfirm();
    props.onClose();
  }

  // The buttons scroll with the message: in landscape at large text, a footer would hide it.
  return (
    <Sheet {...props}>
      <AppText tone="textMuted">{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirmAndClose}
      />
      <Button label="Cancel" variant="secondary" onPress={props.onClose} />
    </Sheet>
  );
}
