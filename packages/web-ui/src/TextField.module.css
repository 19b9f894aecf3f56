@layer base, components;

@layer components {
  .field {
    display: grid;
    gap: 6px;
  }

  .label {
    font: var(--text-label);
  }

  /* iOS zooms in on a control whose text is smaller than 16 pixels. */
  .control {
    width: 100%;
    min-height: var(--size-button);
    padding: var(--space-md) var(--space-lg);
    border: 1px solid var(--color-text-muted);
    border-radius: var(--radius-field);
    background: var(--color-surface);
    font-size: 1rem;
    line-height: 1.35;
    outline-offset: -1px;
  }

  textarea.control {
    resize: vertical;
  }

  .control::placeholder {
    color: var(--color-text-muted);
    opacity: 1;
  }

  .control[aria-invalid='true'] {
    border-color: var(--color-error);
    outline-color: var(--color-error);
  }

  .error {
    display: flex;
    gap: 6px;
    color: var(--color-error);
    font: var(--text-small);
  }
}
