.list {
  display: grid;
  gap: var(--spacing-sm);

  & :is(div, dd) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--spacing-xs);
  }
}
