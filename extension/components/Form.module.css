.form {
  display: grid;
  gap: var(--spacing-lg);
}
