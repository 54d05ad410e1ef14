.scroller {
  flex: 1;
  min-height: 0;
  margin: 0 calc(-1 * var(--page-padding));
  padding: 0 var(--page-padding) calc(var(--spacing-lg) + 2 * var(--dock-clearance));
  overflow-y: auto;
  overflow-anchor: none;
  scroll-padding-bottom: calc(var(--spacing-lg) + var(--dock-clearance));
}

.grid {
  position: relative;
  container-type: inline-size;
  isolation: isolate;
}

.row {
  --action-opacity: 0;
  position: absolute;
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  width: 100%;
  padding: 0 var(--spacing-sm) 0 var(--spacing-md);
  border: 1px solid var(--card-border);
  border-radius: var(--radius-md);
  background: var(--card-background);

  &:hover {
    --action-opacity: 1;
    background: var(--control-background);
  }

  @media (hover: hover) {
    &[aria-selected='true'] {
      --action-opacity: 1;
      border-color: var(--accent-border);
      background: var(--accent-fill);
    }
  }

  @media (hover: none) {
    --action-opacity: 1;
  }

  &:has(a:focus-visible) {
    outline: 2px solid var(--accent-text);
    outline-offset: -2px;
  }

  &:has(a:active) {
    opacity: 0.6;
  }
}
