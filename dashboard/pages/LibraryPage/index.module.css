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

/* There is no room for both, so the details replace the list. */
@media (width < 1100px) {
  .withDetails .library {
    position: absolute;
    inset: 0;
    visibility: hidden;
  }
}
