@layer base, components;

@layer components {
  .switch {
    display: inline-flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: 44px;
    padding: 0;
    border: 0;
    border-radius: var(--radius-cover);
    background: none;
    font: var(--text-label);
    cursor: pointer;
  }

  .track {
    flex: none;
    width: 42px;
    padding: 3px;
    border: 1px solid currentColor;
    border-radius: var(--radius-pill);
    background: var(--color-elevated);
    color: var(--color-text-muted);
  }

  /* The thumb is a border, so that it stays visible with forced colours. */
  .track::before {
    content: '';
    display: block;
    width: 0;
    border: 8px solid;
    border-radius: 50%;
  }

  [aria-checked='true'] > .track {
    border-color: var(--color-accent);
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  [aria-checked='true'] > .track::before {
    translate: 18px;
  }

  @media (prefers-reduced-motion: no-preference) {
    .track::before {
      transition: translate 120ms;
    }
  }
}
