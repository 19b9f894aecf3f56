.state {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  max-width: 28rem;
  margin-inline: auto;
  padding-block: 64px;
  text-align: center;
}

.icon {
  width: 64px;
  height: 64px;
  margin-inline: auto;
  padding: 18px;
  border-radius: var(--radius-card);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-sm);
  margin-top: var(--space-sm);
}
