.dock {
  position: fixed;
  z-index: 2;
  bottom: var(--spacing-sm);
  left: 50%;
  display: flex;
  gap: 10px;
  width: max-content;
  padding: 5px;
  border: 1px solid var(--dock-border);
  border-radius: 26px;
  background: var(--dock-background);
  backdrop-filter: blur(20px);
  translate: -50%;

  @media (width >= 760px) {
    display: none;
  }
}

.item {
  display: grid;
  place-items: center;
  width: 57px;
  height: 57px;
  border-radius: var(--radius-xl);
  color: var(--dock-icon);
  outline-color: var(--dock-icon);

  &[aria-current] {
    background: var(--accent);
    color: var(--on-accent-text);
  }

  &:active {
    opacity: 0.6;
  }
}
