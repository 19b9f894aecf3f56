.page {
  display: grid;
  grid-template-columns: minmax(0, auto);
  place-content: center;
  justify-items: center;
  gap: var(--space-md);
  min-height: 100dvh;
  padding: var(--space-gutter);
}

/* A load that takes less than the delay shows nothing in between. */
.loading {
  composes: page;
  animation: appear 200ms 400ms backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
