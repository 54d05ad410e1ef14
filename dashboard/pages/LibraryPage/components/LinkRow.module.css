.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--spacing-md);
}

.anchor {
  display: grid;
  outline: 0;
  line-height: 1.3;

  /* The whole row is the link's target area. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.context::before,
.destination::before {
  content: '·';
  margin: 0 6px;
}

.metadata,
.tags {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  color: var(--secondary-text);
  font-size: var(--font-size-label);
  font-weight: 500;
}

.tag {
  composes: truncated from global;
  max-width: 110px;
  padding: 2px var(--spacing-sm);
  border: 1px solid var(--divider);
  border-radius: var(--radius-pill);
}

.useCount {
  min-width: 68px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.actions {
  position: relative;
  display: flex;
  flex: none;

  & :is(.copyButton, [aria-pressed='false']) {
    filter: opacity(var(--action-opacity));
  }
}

@container (width < 720px) {
  .tags,
  .useCount {
    display: none;
  }
}

@container (width < 480px) {
  .destination,
  .actions :is(.copyButton, [aria-pressed='false']) {
    display: none;
  }
}
