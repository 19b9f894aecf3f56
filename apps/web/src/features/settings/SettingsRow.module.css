.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md) var(--space-xl);
}

.row + .row {
  margin-top: var(--space-lg);
  padding-top: var(--space-lg);
  border-top: 1px solid var(--color-border);
}

.row > div {
  flex: 1 1 14rem;
  min-width: 0;
}

.row h3 {
  margin-bottom: 2px;
  font: var(--text-body-strong);
}
