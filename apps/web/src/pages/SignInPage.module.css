.page {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: var(--space-gutter);
  min-height: 100dvh;
  padding: var(--space-gutter);
}

.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xl);
  width: min(100%, 24rem);
  margin: auto;
}

.artwork {
  display: none;
  grid-template-columns: repeat(3, 27%);
  place-content: center;
  border-radius: var(--radius-sheet);
  background: var(--color-accent-tint);
}

.artwork > :first-child {
  rotate: -8deg;
  translate: -6% 8%;
}

.artwork > :last-child {
  rotate: 8deg;
  translate: 6% 8%;
}

@media (min-width: 56em) {
  .artwork {
    display: grid;
  }
}
