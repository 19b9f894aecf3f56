/* A browser sizes the popup to its content, up to 800 by 600 pixels. */
#root {
  display: flex;
  flex-direction: column;
  width: min(23.75rem, 800px);
  min-height: min(20rem, 600px);
  max-height: 600px;
}

main {
  flex: 1;
  padding: var(--space-xs) var(--space-gutter) var(--space-lg);
  overflow-y: auto;
}

.bar {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  min-height: 56px;
  padding: var(--space-xs) var(--space-gutter);
}

footer.bar {
  padding-inline-end: var(--space-sm);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.grow {
  flex: 1;
  min-width: 0;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.button-row > * {
  flex: 1;
}

.intro,
.work-summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xs);
}

.work-summary h1 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.account {
  display: grid;
}

.server {
  margin: 0 calc(-1 * var(--space-gutter)) calc(-1 * var(--space-lg));
  padding: var(--space-xs) var(--space-sm) var(--space-xs) var(--space-gutter);
  border-top: 1px solid var(--color-border);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-gutter) var(--space-sm);
  text-align: center;
}

.empty-state > svg {
  box-sizing: content-box;
  margin-bottom: var(--space-xs);
  padding: var(--space-lg);
  border-radius: 50%;
  background: var(--color-accent-tint);
  color: var(--color-accent);
}
