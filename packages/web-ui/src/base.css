/* Any rule of an app is outside these layers, so it overrides them whatever its specificity. */
@layer base, components;

@layer base {
  :root {
    --font-display: 'Space Grotesk', system-ui, sans-serif;
    --font-body: Geist, system-ui, sans-serif;
    --font-mono: 'Geist Mono', ui-monospace, monospace;
    --font-prose: Literata, Georgia, serif;

    /* Values for the `font` shorthand. */
    --text-display: 600 2rem / 1.15 var(--font-display);
    --text-title: 600 1.375rem / 1.2 var(--font-display);
    --text-heading: 600 1.0625rem / 1.3 var(--font-display);
    --text-body: 400 0.9375rem / 1.45 var(--font-body);
    --text-body-strong: 600 0.9375rem / 1.3 var(--font-body);
    --text-small: 400 0.8125rem / 1.4 var(--font-body);
    --text-label: 500 0.8125rem / 1.3 var(--font-body);
    --text-badge: 600 0.75rem / 1.35 var(--font-body);
    --text-caption: 400 0.6875rem / 1.4 var(--font-mono);
    --text-prose: 400 1rem / 1.6 var(--font-prose);
  }

  *,
  ::before,
  ::after {
    box-sizing: border-box;
  }

  body,
  h1,
  h2,
  h3,
  p,
  dl,
  dd,
  blockquote,
  figure {
    margin: 0;
  }

  h1,
  h2,
  h3 {
    font: inherit;
  }

  fieldset,
  legend {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }

  a {
    color: var(--color-accent);
  }

  svg {
    flex: none;
  }

  :focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }

  .text-display {
    font: var(--text-display);
    letter-spacing: -0.02em;
  }

  .text-title {
    font: var(--text-title);
    letter-spacing: -0.01em;
  }

  .text-heading {
    font: var(--text-heading);
  }

  .text-small {
    font: var(--text-small);
  }

  .text-muted {
    color: var(--color-text-muted);
  }

  .text-caption {
    color: var(--color-text-muted);
    font: var(--text-caption);
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  .stack {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    grid-auto-rows: max-content;
    gap: var(--space-md);
  }

  .card {
    padding: var(--space-lg);
    border: 1px solid var(--color-border);
    border-radius: var(--radius-card);
    background: var(--color-surface);
  }

  .visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }
}

/* Not in a layer: Chrome gives an extension's page an unlayered font for `body`. */
body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--text-body);
  overflow-wrap: break-word;
}
