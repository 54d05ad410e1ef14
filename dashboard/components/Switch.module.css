.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-lg);
  min-height: 44px;
  cursor: pointer;
}

.text {
  display: grid;
  flex: 1;
}

.switch {
  flex: none;
  width: 42px;
  height: 24px;
  padding: 3px;
  appearance: none;
  border: 1px solid var(--secondary-text);
  border-radius: var(--radius-pill);
  background: var(--control-background);
  cursor: inherit;

  &::before {
    content: '';
    display: block;
    width: 16px;
    height: 16px;
    border-radius: 50%;
    background: var(--secondary-text);
    transition: translate 120ms;
  }

  &:checked {
    border-color: var(--accent);
    background: var(--accent);
  }

  &:checked::before {
    background: var(--on-accent-text);
    translate: 18px;
  }

  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }
}
