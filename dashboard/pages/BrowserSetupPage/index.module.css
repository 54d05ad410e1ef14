.steps {
  display: grid;
  gap: 6px;
  padding-left: var(--spacing-xl);

  & ::marker {
    color: var(--accent-text);
    font-weight: 700;
  }
}

.address {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--spacing-xs) var(--spacing-xs) var(--spacing-xs) var(--spacing-sm);
  border: 1px solid var(--divider);
  border-radius: var(--radius-md);
  background: var(--control-background);
}
