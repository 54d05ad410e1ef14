.search {
  flex: none;
  padding: 0 var(--spacing-lg) var(--spacing-md);
}

.icon {
  margin-right: var(--spacing-sm);
  color: var(--accent-text);
}
