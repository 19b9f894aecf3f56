import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, MouseEvent } from 'react';

import styles from './Button.module.css';

export interface ButtonAppearance {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  size?: 'regular' | 'compact';
}

interface ButtonProps extends ButtonAppearance, ComponentProps<'button'> {
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
}

/** Returns the classes that make a link look like a button. */
export function getButtonClassName({
  variant = 'primary',
  size = 'regular',
}: ButtonAppearance = {}): string {
  return clsx(styles.button, styles[variant], size === 'compact' && styles.compact);
}

const ignoreClick = (event: MouseEvent) => event.preventDefault();

export function Button({
  variant,
  size,
  icon,
  isBusy = false,
  className,
  onClick,
  children,
  ...props
}: ButtonProps) {
  const Icon = isBusy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      aria-busy={isBusy}
      className={clsx(getButtonClassName({ variant, size }), className)}
      onClick={isBusy ? ignoreClick : onClick}
      {...props}
    >
      {Icon && <Icon aria-hidden size="1.2em" />}
      {children}
    </button>
  );
}

interface IconButtonProps extends Omit<ComponentProps<'button'>, 'children'> {
  label: string;
  icon: LucideIcon;
}

export function IconButton({ label, icon: Icon, className, ...props }: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(styles.button, styles.iconOnly, className)}
      {...props}
    >
      <Icon aria-hidden />
    </button>
  );
}
