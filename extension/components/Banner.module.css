.banner {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  padding: 0 10px;
  border-radius: var(--radius-md);
  font-size: var(--font-size-caption);
}

.message {
  flex: 1;
  padding: 10px 0;
}

.success {
  composes: banner;
  background: var(--success-fill);
  color: var(--success-text);
}

.warning {
  composes: banner;
  background: var(--warning-fill);
  color: var(--warning-text);
}

.error {
  composes: banner;
  background: var(--error-fill);
  color: var(--error-text);
}
