.list {
  display: grid;
  gap: var(--spacing-sm);
}

.workspace {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  padding: var(--spacing-md) var(--spacing-lg);
  border: 1px solid var(--card-border);
  border-radius: var(--radius-md);
  background: var(--card-background);
  color: var(--accent-text);
  text-align: left;

  &:hover {
    background: var(--accent-fill);
  }

  &:active {
    opacity: 0.6;
  }
}

.workspaceText {
  display: grid;
  flex: 1;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 var(--spacing-sm);
  text-align: center;
}
