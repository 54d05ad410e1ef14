.dialog {
  width: 440px;
  max-width: calc(100vw - 2 * var(--spacing-lg));
  max-height: 80dvh;
  margin: 14dvh auto auto;
  padding: var(--spacing-xl);
  border: 1px solid var(--divider);
  border-radius: var(--radius-xl);
  background: var(--sheet-background);
  color: inherit;

  &[open] {
    display: grid;
    gap: var(--spacing-lg);
    animation: slide-in 240ms ease-out;
  }

  &::backdrop {
    background: var(--scrim);
  }
}

.title {
  font-size: var(--font-size-heading);
}

.actions {
  justify-content: flex-end;
}

@keyframes slide-in {
  from {
    translate: 0 var(--spacing-sm);
  }
}
