.tags {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr));
  gap: 0 var(--spacing-xl);
  margin-bottom: calc(-1 * var(--spacing-md));
}

.tag {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  border-top: 1px solid var(--divider);
}

.link {
  display: grid;
  flex: 1;
  grid-template-columns: auto 1fr max-content;
  align-items: center;
  gap: var(--spacing-sm);
  min-height: 44px;
  padding: var(--spacing-xs) 0;
  border-radius: var(--radius-xs);
  color: var(--secondary-text);

  &:hover strong {
    color: var(--accent-text);
  }

  &:active {
    opacity: 0.6;
  }
}
