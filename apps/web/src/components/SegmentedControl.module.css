.control {
  display: flex;
  flex-wrap: wrap;
  width: min(100%, 22rem);
  padding: 2px;
  border-radius: var(--radius-field);
  background: var(--color-elevated);
}

.control > label {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  padding-inline: var(--space-md);
  border: 1px solid var(--color-elevated);
  border-radius: calc(var(--radius-field) - 2px);
  color: var(--color-text-muted);
  font: var(--text-label);
}

.control input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.control > label:hover {
  color: var(--color-text);
}

.control > label:has(:checked) {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
  font-weight: 600;
}

.control > label:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

@media (forced-colors: active) {
  .control > label:has(:checked) {
    border-width: 3px;
  }
}
