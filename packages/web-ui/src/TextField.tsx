import { clsx } from 'clsx';
import { CircleAlert } from 'lucide-react';
import { useId, type ComponentProps, type ReactNode } from 'react';

import styles from './TextField.module.css';

interface FieldProps {
  label: string;
  error?: string;
  className?: string;
}

type ControlProps = Pick<
  ComponentProps<'input'>,
  'id' | 'className' | 'aria-invalid' | 'aria-describedby'
>;

function Field({
  label,
  error,
  className,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }) {
  const id = useId();
  const descriptionId = useId();
  return (
    <div className={clsx(styles.field, className)}>
      <label htmlFor={id} className={styles.label}>
        {label}
      </label>
      {children({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': error ? descriptionId : undefined,
      })}
      {error && (
        <p id={descriptionId} role="alert" className={styles.error}>
          <CircleAlert aria-hidden size={16} />
          {error}
        </p>
      )}
    </div>
  );
}

export function TextField({
  label,
  error,
  className,
  ...props
}: FieldProps & ComponentProps<'input'>) {
  return (
    <Field {...{ label, error, className }}>
      {(controlProps) => <input {...controlProps} {...props} />}
    </Field>
  );
}

export function TextArea({
  label,
  error,
  className,
  ...props
}: FieldProps & ComponentProps<'textarea'>) {
  return (
    <Field {...{ label, error, className }}>
      {(controlProps) => <textarea {...controlProps} {...props} />}
    </Field>
  );
}
