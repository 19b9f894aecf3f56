::selection {
  background: var(--selection);
}

mark {
  color: inherit;
  background: var(--border);
}

mark[data-color] {
  color: var(--text);
  text-decoration-line: underline;
  text-decoration-thickness: 0.08em;
  text-decoration-skip-ink: none;
  text-underline-offset: 0.18em;
  cursor: pointer;
}

/* Where highlights overlap, both underlines show. */
mark[data-color] mark[data-color] {
  text-underline-offset: 0.04em;
}

mark[data-color='yellow'] {
  background: var(--yellow);
  text-decoration-style: var(--yellow-line);
}

mark[data-color='green'] {
  background: var(--green);
  text-decoration-style: var(--green-line);
}

mark[data-color='blue'] {
  background: var(--blue);
  text-decoration-style: var(--blue-line);
}

mark[data-color='pink'] {
  background: var(--pink);
  text-decoration-style: var(--pink-line);
}

/* One range can be several elements, so no edge is drawn at their sides. */
mark[data-transient] {
  color: var(--text);
  background: var(--mark);
  box-shadow: inset 0 -2px 0 var(--accent);
}
