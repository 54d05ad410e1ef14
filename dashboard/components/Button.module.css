.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-sm);
  max-width: 100%;
  min-height: var(--control-height);
  padding: 0 var(--spacing-lg);
  border-radius: var(--radius-md);
  font-weight: 600;
  text-align: center;
  transition:
    opacity 100ms,
    background-color 100ms;

  &:hover {
    opacity: 0.88;
  }

  &:active {
    opacity: 0.6;
  }

  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }
}

.compact {
  min-height: var(--compact-control-height);
  padding: 0 var(--spacing-md);
  border-radius: var(--radius-sm);
  font-size: var(--font-size-caption);
}

.primary {
  background: var(--button-background);
  color: var(--button-text);
}

.secondary,
.danger {
  background: var(--control-background);
  box-shadow: inset 0 0 0 1px var(--divider);
  color: var(--primary-text);
}

.danger {
  color: var(--error-text);
}

.ghost {
  color: var(--secondary-text);

  &:hover {
    background: var(--divider);
    color: var(--primary-text);
  }

  &[aria-pressed='true'] {
    color: var(--accent-text);
  }
}

.link {
  padding: 0;
  color: var(--accent-text);

  &:hover {
    text-decoration: underline;
  }
}

.square {
  width: var(--compact-control-height);
  padding: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-sm);
}
