/* A desktop popup takes the size of its content, up to 600 px high. A phone's fills a sheet. */
.popup {
  --page-top-padding: var(--spacing-xl);

  width: 380px;
}

.view {
  display: flex;
  flex-direction: column;
  max-height: 580px;
}

@media (pointer: coarse) {
  .popup {
    width: auto;
    min-width: 320px;
  }

  .view {
    max-height: none;
  }
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  padding: var(--spacing-sm) var(--spacing-lg);

  & h1 {
    overflow: hidden;
    font-size: var(--font-size-heading);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.heading {
  flex: 1;
}

.logo {
  flex: none;
  margin-right: var(--spacing-md);
}

.actions {
  display: flex;
  flex: none;
  margin-right: calc(-1 * var(--spacing-md));
}

.content {
  display: grid;
  gap: var(--spacing-md);
  overflow-y: auto;
  padding: var(--spacing-xs) var(--spacing-lg) var(--spacing-lg);
}

.loading {
  padding: var(--spacing-xxl);
  color: var(--secondary-text);
  text-align: center;
}
