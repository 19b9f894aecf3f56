.figures {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md) var(--space-gutter);
}

.figures > div {
  display: flex;
  flex: auto;
  flex-direction: column-reverse;
  min-width: 0;
}
