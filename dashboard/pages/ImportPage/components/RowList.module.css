.scroller {
  max-height: min(440px, 60vh);
  overflow-y: auto;
  border: 1px solid var(--divider);
  border-radius: var(--radius-md);
  background: var(--screen-background);
}

.list {
  position: relative;
}

.row {
  position: absolute;
  inset-inline: 0;
  padding: 10px var(--spacing-md);

  &:not([data-index='0']) {
    border-top: 1px solid var(--divider);
  }
}

.heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--spacing-md);
}

.rowNumber {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.message {
  font-size: var(--font-size-caption);
  font-weight: 500;
}

.adjustment {
  composes: message;
  color: var(--warning-text);
}

.rejection {
  composes: message;
  color: var(--error-text);
}
