/* A load that takes less than the delay shows nothing in between. */
.skeleton {
  display: grid;
  gap: var(--space-md);
  animation: appear 200ms 150ms backwards;
}

.skeleton > div {
  height: 8rem;
  border-radius: var(--radius-card);
  background: var(--color-elevated);
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
