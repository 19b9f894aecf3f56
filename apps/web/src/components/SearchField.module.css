.field {
  position: relative;
  display: flex;
  align-items: center;
  min-width: 0;
}

.field > input {
  width: 100%;
  min-height: max(44px, 2rem);
  padding: 0 var(--space-md) 0 42px;
  border: 1px solid transparent;
  border-radius: var(--radius-field);
  background: var(--color-elevated);
  font-size: 1rem;
  text-overflow: ellipsis;
  outline-offset: -2px;
  appearance: none;
}

.field > input::placeholder {
  color: var(--color-text-muted);
  font-size: 0.9375rem;
  opacity: 1;
}

.field > :is(svg, kbd) {
  position: absolute;
  color: var(--color-text-muted);
  pointer-events: none;
}

.field > svg {
  left: 14px;
}

.field > kbd {
  right: var(--space-md);
  display: none;
  padding: 2px 7px;
  border: 1px solid var(--color-border);
  border-radius: 6px;
  font: var(--text-caption);
}

@media (pointer: fine) {
  .field > :placeholder-shown:not(:focus) + kbd {
    display: block;
  }
}
