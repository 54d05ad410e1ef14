.page {
  display: grid;
  gap: var(--spacing-md);
  max-width: 480px;
  margin: 0 auto;
  padding: var(--page-top-padding, 14vh) var(--spacing-xl) var(--spacing-xl);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  font-size: var(--font-size-heading);
  font-weight: 700;
}

.introduction {
  display: grid;
  gap: var(--spacing-sm);
  margin: var(--spacing-md) 0;

  & h1 {
    font-size: var(--font-size-title);
    line-height: 1.2;
  }

  & p {
    color: var(--secondary-text);
  }
}
