.note {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: end;
  column-gap: var(--space-sm);
}

.text {
  display: grid;
  flex: 1 1 12rem;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xs);
  min-width: 0;
}

.body {
  white-space: pre-wrap;
}

.actions {
  display: flex;
  margin-inline-end: calc(-1 * var(--space-sm));
  color: var(--color-text-muted);
}

.quote {
  font: var(--text-prose);
  white-space: pre-line;
}

.quote > mark {
  color: inherit;
  text-decoration-line: underline;
  text-underline-offset: 0.2em;
}

.attachedNote {
  padding-top: var(--space-md);
  border-top: 1px solid var(--color-border);
}

.orphanedDraft {
  max-width: 28rem;
  margin: 0 auto var(--space-xl);
}
