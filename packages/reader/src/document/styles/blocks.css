blockquote,
[data-notes] > .details-body {
  padding-inline-start: min(0.9em, 4%);
  border-inline-start: 2px solid var(--border);
}

[data-notes] > .details-body > blockquote {
  padding: 0;
  border: 0;
}

ul,
ol {
  padding-inline-start: min(1.8em, 25%);
}

li[data-continued] {
  list-style: none;
}

dt {
  font-weight: 700;
}

/* The archive's labels are English in every story, and keep their colon at their own end. */
[dir='rtl'] dt {
  text-align: right;
  unicode-bidi: plaintext;
}

dd {
  margin: 0 0 0.4em;
}

hr {
  width: 30%;
  margin: 1.3em auto 1.4em;
  border: 0;
  border-top: 2px solid var(--muted);
}

/* The markup keeps no space before an image in a line of text. */
img,
[data-remote-image] {
  max-width: calc(100% - 0.4em);
  margin-inline: 0.2em;
}

img {
  max-height: calc(100vh - var(--inset-top) - var(--inset-bottom) - 1em);
  /* An image with transparency was drawn for a light page. */
  background: var(--image-background);
  object-fit: contain;
  vertical-align: middle;
  -webkit-touch-callout: none;
  -webkit-user-drag: none;
}

[data-remote-image],
[data-notes] > summary {
  color: var(--muted);
  font:
    400 0.78em/1.4 system-ui,
    sans-serif;
  text-align: start;
  text-indent: 0;
}

[data-remote-image] {
  display: inline-block;
  max-height: 50vh;
  padding: 0.7em 1em;
  overflow: hidden;
  border: 1px dashed var(--muted);
  border-radius: 12px;
  vertical-align: middle;
}

[data-remote-image]::before {
  content: 'Image not in this file';
}

[data-remote-image]:not([data-alt=''])::before {
  content: 'Image not in this file: ' attr(data-alt);
}

/* A shadow marks each side that hides columns. Two patches that scroll cover it at the ends. */
.table-scroller {
  overflow: auto hidden;
  background:
    linear-gradient(var(--page), var(--page)) left / 14px 100% no-repeat local,
    linear-gradient(var(--page), var(--page)) right / 14px 100% no-repeat local,
    linear-gradient(to right, var(--muted) -100%, var(--page)) left / 12px 100% no-repeat,
    linear-gradient(to left, var(--muted) -100%, var(--page)) right / 12px 100% no-repeat;
}

table {
  border-collapse: collapse;
  text-align: start;
}

td,
th {
  padding: 0.3em 0.6em;
  border: 1px solid var(--border);
  /* Lines of adjacent cells stay level, so that a page can break inside a row. */
  vertical-align: top;
}

:is(td, th) > * {
  margin-block: 0;
}

summary {
  cursor: pointer;
}

details:not([open]) > .details-body,
html:not(.folds-notes) [data-notes][data-continued] > summary,
[data-notes] > summary::-webkit-details-marker {
  display: none;
}

details[data-notes] {
  margin-bottom: 1.1em;
}

:not([data-heading]) + details[data-notes] {
  margin-top: 1.1em;
}

[data-notes] > summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1em;
  min-height: 48px;
  padding: 0.4em 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  user-select: none;
}

[data-notes][open] > summary {
  margin-bottom: 0.9em;
}

[data-notes] > summary::after {
  content: '';
  flex: none;
  width: 0.5em;
  height: 0.5em;
  border: solid currentcolor;
  border-width: 1.5px 1.5px 0 0;
  transform: rotate(45deg);
}

[dir='rtl'] [data-notes] > summary::after {
  transform: rotate(225deg);
}

[data-notes][open] > summary::after {
  transform: rotate(135deg);
}

[data-notes] > .details-body {
  font-size: 0.9em;
}
