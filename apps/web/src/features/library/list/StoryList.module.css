.list {
  position: relative;
  overflow-anchor: none;
}

.row {
  position: absolute;
  display: grid;
  column-gap: var(--space-md);
  width: 100%;
}

.more,
.group {
  grid-column: 1 / -1;
}

.more {
  margin-bottom: var(--space-md);
}

.group {
  border-top: 1px solid var(--color-border);
}

.group > button {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  min-height: 56px;
  padding: var(--space-sm) 0;
  border: 0;
  border-radius: var(--space-sm);
  background: none;
  font: var(--text-heading);
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.group > button:hover {
  color: var(--color-accent);
}

.count {
  flex: none;
  margin-inline-start: auto;
}
