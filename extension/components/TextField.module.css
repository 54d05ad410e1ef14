.field {
  display: grid;
  justify-items: start;
  gap: 6px;
}

.frame {
  display: flex;
  align-items: center;
  width: 100%;
  min-height: 44px;
  padding: 0 var(--spacing-md);
  border-radius: var(--radius-md);
  background: var(--control-background);

  &:has(input:focus) {
    outline: 2px solid var(--accent);
    outline-offset: -2px;
  }

  &:has(input[aria-invalid='true']) {
    box-shadow: inset 0 0 0 1px var(--error-text);
    outline-color: var(--error-text);
  }

  & input {
    flex: 1;
    align-self: stretch;
    outline: 0;
    text-overflow: ellipsis;
  }
}

.prefix {
  flex: none;
  color: var(--secondary-text);
}

.error {
  color: var(--error-text);
  font-size: var(--font-size-caption);
}
