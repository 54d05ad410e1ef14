.selectedTag {
  align-self: start;
  margin: 6px 6px 0 0;
}

.input[role='combobox'] {
  flex-basis: 150px;
  min-height: 42px;
}

.options {
  position: absolute;
  z-index: 1;
  inset: calc(100% + var(--spacing-xs)) 0 auto;
  padding: var(--spacing-xs);
  border: 1px solid var(--divider);
  border-radius: var(--radius-md);
  background: var(--sheet-background);
  box-shadow: 0 8px 28px -12px var(--scrim);
}

.option {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  height: var(--compact-control-height);
  padding: 0 var(--spacing-sm);
  border-radius: var(--radius-sm);
  cursor: pointer;

  &[aria-selected='true'] {
    background: var(--accent-fill);
    color: var(--accent-text);
  }
}
