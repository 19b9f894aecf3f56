.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
}

.withSidebar {
  grid-template-columns: 18rem minmax(0, 1fr);
  gap: var(--space-gutter) 40px;
}

.withSidebar > h1 {
  align-self: center;
}

.sidebar {
  position: sticky;
  top: calc(var(--size-header) + var(--space-lg));
  z-index: 3;
  align-self: start;
  max-height: calc(100dvh - var(--size-header) - var(--space-lg));
  margin: 0 -16px -48px -8px;
  padding: 0 var(--space-sm) var(--space-xl);
  overflow-y: auto;
  scrollbar-gutter: stable;
  scrollbar-width: thin;
  scrollbar-color: var(--color-track) transparent;
}
