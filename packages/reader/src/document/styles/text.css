.flow {
  color: var(--text);
  font-family: var(--font-family);
  font-size: var(--font-size);
  line-height: var(--line-spacing);
  overflow-wrap: break-word;
  /* Glyphs are then measured without hinting, which would be repeated for each font size. */
  text-rendering: geometricPrecision;
}

.justified .flow {
  text-align: justify;
  hyphens: auto;
}

/* Blocks have no top margin, so that the gap is the same within and between segments. */
p,
blockquote,
pre,
ul,
ol,
dl,
figure,
details,
.table-scroller {
  margin: 0 0 var(--paragraph-spacing);
}

p {
  text-indent: var(--paragraph-indent);
}

p[data-continued],
p[data-format~='center'],
[data-format~='center'] p,
:is(li, td, th) p {
  text-indent: 0;
}

/* Cancels the bottom margin of the paragraph's first part, in the previous segment. */
p[data-continued] {
  margin-top: calc(-1 * var(--paragraph-spacing));
}

.collapses-blanks [data-blank] {
  display: none;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 1.1em 0 0.6em;
  font-size: 1.1em;
  font-weight: 700;
  line-height: 1.3;
  text-align: start;
  hyphens: manual;
}

h1,
[data-heading]:first-child {
  margin: 0.3em 0 0.9em;
  font-size: 1.35em;
}

a[data-href] {
  color: var(--accent);
  text-decoration: underline;
  text-underline-offset: 0.15em;
  cursor: pointer;
}

sub,
sup {
  font-size: 0.75em;
  line-height: 0;
}

pre,
code,
kbd,
samp {
  font-family: ui-monospace, monospace;
  font-size: calc(var(--font-size) * 0.88);
}

pre {
  white-space: pre-wrap;
  text-align: start;
}

[tabindex='-1'] {
  outline: none;
}

[data-format~='italic'] {
  font-style: italic;
}

[data-format~='upright'] {
  font-style: normal;
}

[data-format~='bold'] {
  font-weight: 700;
}

[data-format~='regular'] {
  font-weight: 400;
}

[data-format~='strike'] {
  text-decoration-line: line-through;
}

[data-format~='underline'] {
  text-decoration-line: underline;
}

[data-format~='strike'][data-format~='underline'] {
  text-decoration-line: line-through underline;
}

[data-format~='small-caps'] {
  font-variant: small-caps;
}

[data-format~='left'] {
  text-align: left;
}

[data-format~='center'] {
  text-align: center;
}

[data-format~='right'] {
  text-align: right;
}

:is([data-format~='center'], [data-format~='right']) :where(h1, h2, h3, h4, h5, h6) {
  text-align: inherit;
}
