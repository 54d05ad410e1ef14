.groups {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: var(--spacing-sm);

  @media (width < 520px) {
    grid-template-columns: repeat(2, 1fr);
  }
}

.group {
  position: relative;
  display: grid;
  padding: var(--spacing-sm) var(--spacing-md);
  border: 1px solid var(--divider);
  border-radius: var(--radius-md);
  background: var(--screen-background);
  color: var(--secondary-text);
  font-size: var(--font-size-caption);
  font-weight: 500;

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }

  &:hover {
    border-color: var(--accent-border);
  }

  &:active {
    opacity: 0.6;
  }

  &:has(:checked) {
    border-color: var(--accent-border);
    background: var(--accent-fill);
    color: var(--accent-text);
  }
}

.count {
  color: var(--primary-text);
  font-size: var(--font-size-heading);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}
