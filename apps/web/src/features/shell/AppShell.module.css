.shell {
  --size-tab-bar: calc(42px + 1rem);
  --page-margin: var(--space-gutter);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xs) var(--space-md);
  min-height: var(--size-header);
  padding: var(--space-xs) var(--page-margin);
  background: var(--color-background);
}

.navigation {
  position: fixed;
  inset: auto 0 0;
  z-index: 3;
  display: flex;
  height: var(--size-tab-bar);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}

.navigation > a {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  color: var(--color-text-muted);
  font: var(--text-badge);
  font-weight: 500;
  text-decoration: none;
  outline-offset: -2px;
}

.navigation > a:hover {
  color: var(--color-text);
}

.navigation > a:active {
  opacity: 0.7;
}

.navigation > a[aria-current] {
  box-shadow: inset 0 2px var(--color-accent);
  color: var(--color-accent);
}

.content {
  padding: var(--space-sm) var(--page-margin) calc(var(--size-tab-bar) + 48px);
}

@media (min-width: 44em) {
  .shell {
    --size-tab-bar: 0px;
    --page-margin: max(32px, 50% - 48rem);
  }

  .header {
    position: sticky;
    top: 0;
    z-index: 3;
    column-gap: var(--space-xl);
    padding-block: 0;
    border-bottom: 1px solid var(--color-border);
  }

  .navigation {
    position: static;
    flex: 1;
    align-self: stretch;
    height: auto;
    border: 0;
    background: none;
  }

  .navigation > a {
    flex: none;
    flex-direction: row;
    gap: var(--space-sm);
    padding-inline: var(--space-lg);
    font-size: 0.9375rem;
  }

  .navigation > a[aria-current] {
    box-shadow: inset 0 -2px var(--color-accent);
  }

  .content {
    padding-top: var(--space-xl);
  }
}
