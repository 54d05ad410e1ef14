.sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 240px;
  border-right: 1px solid var(--divider);
  background: var(--card-background);

  & :focus-visible {
    outline-offset: -2px;
  }

  @media (width < 760px) {
    display: none;
  }
}

.workspace,
.item {
  display: flex;
  align-items: center;
  gap: 10px;
  border-radius: var(--radius-sm);
  color: var(--secondary-text);

  &:hover {
    background: var(--divider);
    color: var(--primary-text);
  }

  &:active {
    opacity: 0.6;
  }
}

.workspace {
  margin: 20px var(--spacing-md) var(--spacing-sm);
  padding: 6px var(--spacing-sm);
}

.workspaceText {
  display: grid;
  flex: 1;
  line-height: 1.3;
}

.library {
  flex: 1;
  padding: var(--spacing-xs) var(--spacing-md) var(--spacing-md);
  overflow-y: auto;
}

.footer {
  padding: var(--spacing-sm) var(--spacing-md);
  border-top: 1px solid var(--divider);
}

.sectionLabel {
  composes: truncated from global;
  margin: var(--spacing-lg) 10px var(--spacing-xs);
}

.item {
  width: 100%;
  height: var(--compact-control-height);
  padding: 0 10px;
  font-weight: 500;
  text-align: left;

  &[aria-current] {
    background: var(--accent-fill);
    color: var(--accent-text);
  }
}

.itemLabel {
  composes: truncated from global;
  flex: 1;
}

.count {
  font-size: var(--font-size-label);
  font-variant-numeric: tabular-nums;
}
