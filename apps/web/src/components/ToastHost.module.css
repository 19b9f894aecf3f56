.host {
  position: fixed;
  bottom: calc(var(--size-tab-bar) + var(--space-lg));
  left: var(--space-lg);
  z-index: 4;
  display: grid;
  gap: var(--space-sm);
  width: min(100% - 2 * var(--space-lg), 24rem);
}

.toast {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
  background: var(--color-surface);
  box-shadow: 0 6px 24px var(--color-shadow);
}

.toast > p {
  flex: 1 1 8rem;
  padding: var(--space-xs) var(--space-md) var(--space-xs) 0;
  overflow-wrap: anywhere;
}
