@layer base, components;

@layer components {
  .wordmark {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    color: var(--color-text);
    font: var(--text-heading);
  }
}
