@layer base, components;

@layer components {
  .badge {
    display: inline-flex;
    align-items: center;
    gap: var(--space-xs);
    font: var(--text-badge);
  }

  .accent {
    color: var(--color-accent);
  }

  .muted {
    color: var(--color-text-muted);
  }

  .info {
    color: var(--color-info);
  }

  .success {
    color: var(--color-success);
  }

  .warning {
    color: var(--color-warning);
  }

  .error {
    color: var(--color-error);
  }
}
