@layer base, components;

@layer components {
  .track {
    flex: 1;
    min-width: 2rem;
    overflow: hidden;
    border-radius: var(--radius-pill);
    background: var(--color-track);
  }

  .fill {
    border-top: 4px solid var(--color-accent);
  }
}
