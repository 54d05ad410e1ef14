.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-sm);
  min-width: 44px;
  min-height: 44px;
  padding: 0 var(--spacing-lg);
  border-radius: var(--radius-md);
  font-weight: 600;

  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }
}

.primary {
  composes: button;
  background: var(--button-background);
  color: var(--button-text);
}

.secondary {
  composes: button;
  background: var(--control-background);
  color: var(--primary-text);
}

.text {
  composes: button;
  padding: 0;
  color: var(--accent-text);
  text-align: start;
}

.icon {
  composes: button;
  padding: 0;
  color: var(--secondary-text);

  &:hover {
    color: var(--primary-text);
  }
}
