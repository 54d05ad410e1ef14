.shell {
  display: flex;
  height: 100dvh;
}

.withoutDock {
  --dock-clearance: 0px;
}

.main {
  position: relative;
  flex: 1;
  overflow-y: auto;
  outline: 0;
  /* A focused field keeps its label in view, and stays clear of the dock or a form's buttons. */
  scroll-padding-block: 40px 96px;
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
