.section + .section {
  border-top: 1px solid var(--color-border);
}

.title {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 44px;
  padding: 0 3px 0 0;
  border: 0;
  border-radius: var(--space-xs);
  background: none;
  letter-spacing: inherit;
  text-align: start;
  text-transform: inherit;
}

button.title:hover {
  color: var(--color-text);
  cursor: pointer;
}

.content {
  padding-bottom: var(--space-md);
}

.more {
  min-height: var(--size-control);
  margin-inline-end: var(--space-lg);
  padding: 0;
  border: 0;
  border-radius: var(--space-xs);
  background: none;
  color: var(--color-accent);
  font: var(--text-label);
  cursor: pointer;
}

.more:hover {
  text-decoration: underline;
}

.range {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 8rem), 1fr));
  align-items: start;
  gap: var(--space-sm);
}

.range input {
  min-height: 44px;
  padding: var(--space-sm) var(--space-md);
}
