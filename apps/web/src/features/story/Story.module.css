.actions {
  display: flex;
  justify-content: space-between;
  margin-inline: calc(-1 * var(--space-md));
}

.header {
  display: grid;
  grid-template-columns: 80px minmax(0, 1fr);
  gap: var(--space-lg);
}

.header > a {
  grid-column: 1 / -1;
}

.names {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  gap: 6px;
}

.names > h1 {
  font-size: 1.375rem;
}

.names a:not(:hover) {
  color: inherit;
  text-underline-offset: 3px;
}

@media (min-width: 40em) {
  .header {
    grid-template-columns: 124px minmax(0, 1fr);
    column-gap: 28px;
  }

  .header:has(> a) > :first-child {
    grid-row: span 2;
  }

  .header:has(> a) > .names {
    align-content: end;
  }

  .header > a {
    grid-column: 2;
    place-self: start;
    padding-inline: var(--space-gutter);
  }

  .names > h1 {
    font-size: 2rem;
  }
}

@media (max-width: 16em) {
  .header > :first-child {
    display: none;
  }
  .names {
    grid-column: 1 / -1;
  }
}

/* Keeps the stars on one line. */
@media (max-width: 21em) {
  .recordCard {
    padding-inline: var(--space-md);
  }
}

.summary {
  font: var(--text-prose);
}

.series {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;
}

.series:hover {
  background: var(--color-elevated);
}

.series > :last-child {
  margin-inline-start: auto;
}

.tagForm {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: var(--space-sm);
}

/* Level with the field, below the field's label. */
.tagForm > button {
  margin-top: calc(1.056rem + 6px);
}

@media (max-width: 16em) {
  .tagForm {
    grid-template-columns: minmax(0, 1fr);
  }
  .tagForm > button {
    margin-top: 0;
  }
}
