.footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: var(--spacing-sm);
  padding: var(--spacing-md) 0;
  border-top: 1px solid var(--divider);
  background: var(--screen-background);
}
