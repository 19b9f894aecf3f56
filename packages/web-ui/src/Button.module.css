@layer base, components;

@layer components {
  .button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: var(--space-sm);
    min-height: var(--size-button);
    padding: var(--space-sm) var(--space-lg);
    border: 1px solid transparent;
    border-radius: var(--radius-button);
    background: none;
    font: var(--text-body-strong);
    text-decoration: none;
    cursor: pointer;
  }

  .button:hover {
    opacity: 0.92;
  }

  .button:active {
    opacity: 0.7;
  }

  .button:disabled {
    opacity: 0.45;
    cursor: default;
  }

  .compact {
    min-height: 44px;
    padding-inline: var(--space-md);
    border-radius: var(--radius-field);
    font-size: 0.8125rem;
  }

  .primary {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  .secondary {
    background: var(--color-elevated);
    color: var(--color-text);
  }

  .danger {
    background: var(--color-error);
    color: var(--color-on-accent);
  }

  .plain {
    color: var(--color-accent);
  }

  .iconOnly {
    flex: none;
    width: 44px;
    min-height: 44px;
    padding: 0;
  }

  .iconOnly > svg {
    width: min(1.25rem, 32px);
    height: auto;
  }

  :is(.plain, .iconOnly):hover:not(:disabled, :active) {
    background: var(--color-elevated);
    opacity: 1;
  }

  .secondary:hover:not(:disabled) {
    background: var(--color-track);
  }

  @media (prefers-reduced-motion: no-preference) {
    .button[aria-busy='true'] svg {
      animation: spin 1s linear infinite;
    }
  }

  @keyframes spin {
    to {
      rotate: 1turn;
    }
  }
}
