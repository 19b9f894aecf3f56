.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: var(--size-control);
  padding: var(--space-xs) var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: calc(var(--size-control) / 2);
  background: var(--color-surface);
  color: var(--color-text);
  font: var(--text-label);
  text-align: start;
  text-decoration: none;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.chip:hover {
  background: var(--color-elevated);
}

.chip:active {
  opacity: 0.7;
}

.include {
  composes: chip;
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.exclude {
  composes: chip;
  border-style: dashed;
  border-color: var(--color-error);
  color: var(--color-error);
  text-decoration: line-through;
}

/* The transparent native control covers its chip. */
.chip > select {
  position: absolute;
  inset: -1px;
  width: 100%;
  background: var(--color-surface);
  color: var(--color-text);
  font-size: 1rem;
  opacity: 0;
  cursor: pointer;
}

.chip:has(select:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
