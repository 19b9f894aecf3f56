@layer base, components;

@layer components {
  .dialog {
    width: min(100%, 30rem);
    max-width: none;
    max-height: 92dvh;
    padding: 0;
    border: 1px solid var(--color-border);
    border-radius: var(--radius-sheet);
    background: var(--color-surface);
    color: inherit;
  }

  .dialog[open] {
    display: flex;
    flex-direction: column;
  }

  .dialog::backdrop {
    background: var(--color-scrim);
  }

  .fullHeight {
    height: 92dvh;
  }

  .header {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    padding: var(--space-md) var(--space-md) var(--space-xs) var(--space-gutter);
  }

  .content {
    position: relative;
    flex: auto;
    min-height: 3rem;
    padding: var(--space-xs) var(--space-gutter);
    overflow-y: auto;
    overscroll-behavior: contain;
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: var(--space-sm);
    padding: var(--space-lg) var(--space-gutter) var(--space-gutter);
  }

  .actions > * {
    flex: auto;
  }

  @media (max-width: 30em) {
    .dialog {
      margin-bottom: 0;
      border-end-start-radius: 0;
      border-end-end-radius: 0;
    }
  }
}
