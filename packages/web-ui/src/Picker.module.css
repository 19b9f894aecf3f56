@layer base, components;

@layer components {
  .option {
    position: relative;
    display: inline-flex;
    align-items: center;
    justify-content: center;
    border-radius: var(--radius-pill);
  }

  /* The transparent radio button covers its label and is the touch target. */
  .option > input {
    position: absolute;
    z-index: 1;
    width: 100%;
    height: max(100%, 44px);
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }

  .option:has(:focus-visible) {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }

  /* Three columns at most, so that the six statuses always fill their rows. */
  .chips {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(clamp(30%, 6.75rem, 100%), 1fr));
    gap: var(--space-sm);
    margin-top: var(--space-sm);
    isolation: isolate;
  }

  .chip {
    gap: 6px;
    min-height: 36px;
    padding: var(--space-xs) var(--space-sm);
    border: 1px solid var(--color-border);
    background: var(--color-surface);
    font: var(--text-label);
  }

  .option:hover {
    background: var(--color-elevated);
  }

  .chip:has(:checked) {
    border-color: var(--color-accent);
    background: var(--color-accent-tint);
    color: var(--color-accent);
  }

  .stars {
    display: flex;
    flex-wrap: wrap;
    margin-inline-start: calc(-1 * var(--space-md));
    isolation: isolate;
  }

  .star {
    width: 44px;
    min-height: 44px;
    color: var(--color-accent);
  }
}
