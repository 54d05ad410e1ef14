.details {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: var(--spacing-md) var(--spacing-xl);
  padding: var(--spacing-lg);
  border: 1px solid var(--card-border);
  border-radius: var(--radius-md);
  background: var(--card-background);

  & dt {
    color: var(--secondary-text);
  }

  & dd {
    text-align: end;
  }
}
