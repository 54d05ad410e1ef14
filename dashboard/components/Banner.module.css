.banner {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--spacing-sm);
  padding: var(--spacing-xs) var(--spacing-md);
  border-radius: var(--radius-md);
  font-size: var(--font-size-caption);
  font-weight: 500;
}

.message {
  flex: 1;
  padding: 6px 0;
}

.info {
  background: var(--accent-fill);
  color: var(--accent-text);
}

.success {
  background: var(--success-fill);
  color: var(--success-text);
}

.warning {
  background: var(--warning-fill);
  color: var(--warning-text);
}

.error {
  background: var(--error-fill);
  color: var(--error-text);
}
