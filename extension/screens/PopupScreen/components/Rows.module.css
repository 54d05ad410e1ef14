.stack {
  display: grid;
  gap: var(--spacing-sm);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  width: 100%;
  min-height: 44px;
  padding: var(--spacing-sm) var(--spacing-md);
  border: 1px solid var(--card-border);
  border-radius: var(--radius-md);
  background: var(--card-background);
  outline-offset: -2px;
  text-align: start;

  &:hover {
    background: var(--control-background);
  }

  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }

  & mark {
    background: none;
    color: var(--accent-text);
  }
}

.createRow {
  composes: row;
  color: var(--accent-text);
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-sm);
  color: var(--on-accent-text);
  font-weight: 700;
}

.text {
  display: grid;
}

.keyword,
.title {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.keyword {
  font-weight: 600;
}

.prefix {
  color: var(--secondary-text);
  font-weight: 400;
}

.title {
  color: var(--secondary-text);
  font-size: var(--font-size-caption);
}
