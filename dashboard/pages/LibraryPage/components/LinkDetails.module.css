.panel {
  position: relative;
  display: grid;
  flex: 1;
  grid-auto-rows: max-content;
  gap: var(--spacing-md);
  padding: var(--spacing-xl) var(--page-padding) calc(var(--spacing-xl) + var(--dock-clearance));
  overflow-y: auto;
  outline: 0;

  & > div:empty {
    display: none;
  }

  @media (width >= 1100px) {
    --page-padding: var(--spacing-xl);
    flex: none;
    width: 384px;
    border-left: 1px solid var(--divider);
  }
}

.toolbar {
  position: absolute;
  top: var(--spacing-xl);
  right: var(--spacing-lg);
  display: flex;
}

.header {
  display: grid;
  gap: var(--spacing-xs);
}

.keywordRow {
  display: flex;
  align-items: center;
  gap: var(--spacing-xs);

  & h2 {
    font-size: var(--font-size-title);
    line-height: 1.2;
  }
}

.title {
  font-size: var(--font-size-heading);
  font-weight: 600;
}

.description {
  color: var(--secondary-text);
  white-space: pre-line;
}

.mainActions,
.management {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--spacing-sm);
}

.mainActions {
  --control-height: 44px;
  margin: var(--spacing-xs) 0 calc(-1 * var(--spacing-xs));
}

.management > :is(a, button) {
  flex-direction: column;
  gap: var(--spacing-xs);
  padding: 10px 0;
  font-size: var(--font-size-caption);
}

.properties {
  margin-top: var(--spacing-xs);
  padding: var(--spacing-sm) var(--spacing-lg);
  border: 1px solid var(--card-border);
  border-radius: var(--radius-md);
  background: var(--card-background);

  & div {
    display: flex;
    justify-content: space-between;
    gap: var(--spacing-lg);
    padding: var(--spacing-sm) 0;
  }

  & dt {
    flex: none;
    color: var(--secondary-text);
  }

  & dd {
    text-align: right;
  }
}
