.state,
.loading {
  display: grid;
  justify-items: center;
  gap: var(--spacing-sm);
  padding: 48px var(--spacing-lg);
  color: var(--secondary-text);
  text-align: center;
}

.title {
  color: var(--primary-text);
  font-size: var(--font-size-body);
  font-weight: 600;
}

.hint {
  max-width: 340px;
  text-wrap: balance;
  margin-bottom: var(--spacing-sm);
}

/* The delay keeps a quick load from flashing the indicator. */
.loading {
  animation: fade-in 200ms 250ms backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
