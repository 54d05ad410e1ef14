.shell {
  display: flex;
  height: 100dvh;
}

.main {
  position: relative;
  flex: 1;
  overflow-y: auto;
  outline: 0;
  scroll-padding-bottom: var(--dock-clearance);
}

.skipButton {
  position: fixed;
  z-index: 4;
  top: var(--spacing-sm);
  left: var(--spacing-sm);

  &:not(:focus) {
    translate: 0 -200%;
  }
}
