.page {
  display: flex;
  height: 100%;
  min-height: 420px;
}

.library {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--spacing-md);
  padding: var(--spacing-xl) var(--page-padding) 0;
}

.count {
  margin-right: var(--spacing-xs);
  font-weight: 500;
}

/* There is no room for both, so the details replace the list. */
@media (width < 1100px) {
  .withDetails .library {
    position: absolute;
    inset: 0;
    visibility: hidden;
  }
}

@media (width >= 760px) {
  .library .filters {
    display: none;
  }
}

@media (width < 760px) {
  .library .createButton {
    position: fixed;
    z-index: 2;
    right: 18px;
    bottom: calc(var(--dock-clearance) + 20px);
    width: 56px;
    height: 56px;
    padding: 0;
    border-radius: 50%;

    & svg {
      width: 28px;
      height: 28px;
    }

    & span {
      position: absolute;
      opacity: 0;
    }
  }
}
