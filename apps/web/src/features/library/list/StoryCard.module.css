.story {
  position: relative;
  display: grid;
}

.card {
  grid-template-columns: auto minmax(0, 1fr);
  gap: 14px;
  margin-bottom: var(--space-md);
  padding: 14px;
}

.card:hover {
  border-color: var(--color-text-muted);
}

.tile {
  grid-template: auto 1fr / minmax(0, 1fr);
  gap: var(--space-sm);
  margin-bottom: var(--space-gutter);
  border-radius: var(--radius-cover);
}

.story:active {
  opacity: 0.7;
}

.story:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.body {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 6px;
}

.body p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.title {
  display: -webkit-box;
  margin-bottom: 2px;
  overflow: hidden;
  color: var(--color-text);
  font: var(--text-body-strong);
  text-decoration: none;
  outline: none;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.card .title {
  font-size: 1rem;
}

.tile .title:hover {
  color: var(--color-accent);
}

/* The link covers the whole card. */
.title::after {
  content: '';
  position: absolute;
  inset: 0;
}

.status {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--space-sm);
}

@media (max-width: 16em) {
  .card {
    display: block;
  }
  .card > :first-child {
    display: none;
  }
  .title {
    -webkit-line-clamp: 4;
  }
}
