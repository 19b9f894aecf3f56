@layer base, components;

@layer components {
  .notice {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-xs) var(--space-md);
    padding: var(--space-md) var(--space-lg);
    border: 1px solid var(--color-border);
    border-radius: var(--radius-button);
    background: var(--color-surface);
  }

  .content {
    flex: 1 1 8rem;
    min-width: 0;
  }

  .title {
    font: var(--text-label);
    font-weight: 600;
  }

  .info > svg {
    color: var(--color-info);
  }

  .warning > svg {
    color: var(--color-warning);
  }

  .error > svg {
    color: var(--color-error);
  }
}
