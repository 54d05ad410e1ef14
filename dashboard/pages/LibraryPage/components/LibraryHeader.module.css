.count {
  margin-right: var(--spacing-xs);
  font-weight: 500;
}

@media (width >= 760px) {
  .filters {
    display: none;
  }
}

@media (width < 760px) {
  .createButton {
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
