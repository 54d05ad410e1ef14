.zone {
  display: grid;
  justify-items: center;
  gap: var(--spacing-md);
  padding: var(--spacing-xl) var(--spacing-lg);
  border: 1px dashed var(--accent-border);
  border-radius: var(--radius-md);
  background: var(--screen-background);
  color: var(--secondary-text);
  text-align: center;

  &[data-dragging='true'] {
    border: 1px solid var(--accent);
    background: var(--accent-fill);
    color: var(--accent-text);
  }
}
