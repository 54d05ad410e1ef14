.page {
  display: grid;
  gap: var(--spacing-lg);
  max-width: 800px;
  margin: 0 auto;
  padding: var(--spacing-xl) var(--page-padding) calc(var(--spacing-xxl) + var(--dock-clearance));
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--spacing-md);
  min-height: 44px;

  & > :last-child:not(h1) {
    flex: none;
  }
}

.title {
  display: flex;
  flex: 1;
  gap: 0.25em;
  font-size: var(--font-size-title);
  font-weight: 700;
  letter-spacing: -0.01em;
}

.section {
  composes: truncated from global;
  flex: none;
  max-width: 65%;
  color: var(--secondary-text);
  font-weight: 400;
}

.standalone {
  --control-height: 48px;
  display: grid;
  gap: var(--spacing-lg);
  max-width: 448px;
  margin: 0 auto;
  padding: clamp(32px, 12vh, 140px) var(--spacing-xl) var(--spacing-xxl);
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-md);
  font-size: var(--font-size-brand);
  font-weight: 700;
  letter-spacing: -0.02em;
}

.introduction {
  display: grid;
  gap: var(--spacing-xs);
  margin: var(--spacing-sm) 0;
  text-align: center;

  & h1 {
    font-size: var(--font-size-heading);
  }

  & p {
    color: var(--secondary-text);
    text-wrap: balance;
  }
}
