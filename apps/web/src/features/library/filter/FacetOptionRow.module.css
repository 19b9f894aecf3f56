.row {
  display: flex;
  margin-inline: calc(-1 * var(--space-sm));
  border: 1px solid transparent;
  border-radius: var(--radius-cover);
  font: var(--text-label);
}

.row > button {
  display: flex;
  align-items: center;
  min-height: calc(var(--size-control) - 2px);
  border: 0;
  border-radius: inherit;
  background: none;
  outline-offset: -2px;
  cursor: pointer;
}

.row:not(.include) > button:hover {
  background: var(--color-elevated);
}

.row > button:active {
  opacity: 0.7;
}

.includeButton {
  flex: 1;
  gap: 10px;
  min-width: 0;
  padding: var(--space-xs) var(--space-sm);
  text-align: start;
}

.excludeButton {
  flex: none;
  justify-content: center;
  width: min(var(--size-control), 48px);
  padding: 0;
  color: var(--color-text-muted);
}

.mark {
  display: flex;
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  padding: 2px;
  border: 1px solid var(--color-text-muted);
  border-radius: 0.375rem;
}

.mark > svg {
  width: 100%;
  height: 100%;
}

.label {
  flex: 1;
  overflow-wrap: anywhere;
}

.include {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.include .mark {
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.exclude,
.exclude .mark {
  border-style: dashed;
  border-color: var(--color-error);
}

.exclude,
.exclude .excludeButton,
.excludeButton:hover {
  color: var(--color-error);
}

.exclude .label {
  text-decoration: line-through;
}
