.field {
  position: relative;
  display: grid;
  gap: 6px;
}

.frame {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-height: 44px;
  padding: 0 var(--spacing-md);
  border: 1px solid var(--divider);
  border-radius: var(--radius-md);
  background: var(--control-background);

  &:has(> :is(input, textarea, select):focus) {
    /* A warm accent would read as an error here. */
    outline: 2px solid var(--primary-text);
    outline-offset: -1px;
  }

  &:has(> :is(input, textarea, select)[aria-invalid='true']) {
    border-color: var(--error-text);
    outline-color: var(--error-text);
  }

  & > :is(input, textarea, select) {
    flex: 1;
    align-self: stretch;
    outline: 0;
  }

  & > textarea {
    min-height: calc(2lh + 20px);
    max-height: 14lh;
    padding: 10px 0;
    field-sizing: content;
    resize: none;
  }

  & > select {
    padding-right: var(--spacing-xl);
    appearance: none;
    background: inherit;
    text-overflow: ellipsis;
  }

  &:has(> :disabled) {
    opacity: 0.45;
  }
}

.inline {
  flex: none;
  min-height: var(--compact-control-height);
  border-radius: var(--radius-sm);
  font-size: var(--font-size-caption);
  font-weight: 500;
}

.prefix {
  color: var(--secondary-text);
}

.suffix {
  margin-right: calc(-1 * var(--spacing-sm));
}

.chevron {
  position: absolute;
  right: var(--spacing-sm);
  color: var(--secondary-text);
  pointer-events: none;
}

.hint,
.error {
  color: var(--secondary-text);
  font-size: var(--font-size-caption);
}

.error {
  color: var(--error-text);
}

/* Safari on iOS zooms in on a focused field whose text is under 16 px. */
@media (pointer: coarse) {
  .frame {
    font-size: 16px;
  }
}
