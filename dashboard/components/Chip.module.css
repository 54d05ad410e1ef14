.chip {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--spacing-xs);
  max-width: 100%;
  height: 30px;
  padding: 0 var(--spacing-md);
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--control-background);
  color: var(--secondary-text);
  font-size: var(--font-size-caption);
  font-weight: 500;
}

.chip:is(a, button) {
  &:hover {
    border-color: var(--accent-border);
  }

  &:active {
    opacity: 0.6;
  }

  @media (pointer: coarse) {
    &::after {
      content: '';
      position: absolute;
      inset: -8px 0;
    }
  }
}

.selected {
  border-color: var(--accent-border);
  background: var(--accent-fill);
  color: var(--accent-text);
}

.row {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-sm);
}

/* The padding leaves room for focus outlines and touch targets inside the scroll container. */
.scrollable {
  flex-wrap: nowrap;
  margin: -7px calc(-1 * var(--page-padding));
  padding: 7px var(--page-padding);
  overflow-x: auto;
  scroll-padding-inline: var(--page-padding);
  scrollbar-width: none;
}
