.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-md);
}

@media (min-width: 56em) {
  .columns {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  }
}

.fandom {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 6px var(--space-md);
  padding-bottom: var(--space-xs);
}

.fandom > div {
  grid-column: 1 / -1;
}

@media (max-width: 16em) {
  .fandom {
    grid-template-columns: minmax(0, 1fr);
  }
}

.bars,
.axis {
  display: flex;
  justify-content: space-between;
  gap: 2.5%;
}

.bars {
  align-items: end;
  height: 180px;
  margin-block: 2em var(--space-sm);
}

.bar {
  position: relative;
  flex: 1;
  min-height: 3px;
  border-radius: min(var(--radius-cover), 1.5vw);
  background: var(--color-accent);
  forced-color-adjust: none;
}

.emptyBar {
  background: var(--color-track);
}

.bar > span {
  position: absolute;
  bottom: calc(100% + var(--space-xs));
  left: 50%;
  white-space: nowrap;
  translate: -50%;
}

.axis > span {
  flex: 1;
  min-width: 0;
  text-align: center;
}

.dense > .bars {
  gap: 0.5%;
}

.dense .bar {
  border-radius: var(--space-xs);
}

.dense .axis > span {
  flex: initial;
}

.table > summary {
  width: fit-content;
  padding-block: calc((var(--size-control) - 1.3em) / 2);
  border-radius: var(--space-xs);
  color: var(--color-accent);
  font: var(--text-label);
  cursor: pointer;
}

.table > table {
  width: 100%;
  border-collapse: collapse;
}

.table tr {
  border-top: 1px solid var(--color-border);
}

.table th {
  padding-block: var(--space-sm);
  font: var(--text-small);
  text-align: start;
}

.table td {
  text-align: end;
}
