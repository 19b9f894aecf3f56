.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  max-width: 78rem;
  margin: calc(-1 * var(--space-md)) auto 0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr));
  gap: 48px;
  margin-top: var(--space-lg);
}

.column {
  display: flex;
  flex-direction: column;
  gap: var(--space-gutter);
}

.column > h2 {
  padding-bottom: var(--space-md);
  border-bottom: 1px solid var(--color-border);
}

.column:disabled :is(button, label, input:not([type='radio'])) {
  opacity: 0.55;
  pointer-events: none;
}
