html {
  overflow-y: scroll;
  scroll-padding-block: 5.5rem;
  -webkit-tap-highlight-color: transparent;
}

ul,
ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

[hidden] {
  display: none !important;
}

/* Headings and regions take the focus only from a script or a skip link. */
[tabindex='-1']:focus {
  outline: none;
}

:root {
  --size-control: 2.25rem;
  --size-header: 4rem;
}

@media (pointer: coarse) {
  :root {
    --size-control: max(44px, 2.25rem);
  }
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.text-mono {
  color: var(--color-text-muted);
  font: 400 0.75rem / 1.4 var(--font-mono);
}

.skip-link {
  position: fixed;
  top: var(--space-sm);
  left: var(--space-sm);
  z-index: 5;
}

.skip-link:not(:focus) {
  opacity: 0;
  pointer-events: none;
}
