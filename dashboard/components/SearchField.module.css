.frame {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--spacing-sm);
  height: 44px;
  padding: 0 6px 0 var(--spacing-md);
  border-radius: var(--radius-md);
  background: var(--control-background);

  &:has(input:focus) {
    outline: 1px solid var(--accent);
    outline-offset: -1px;
  }

  & input {
    flex: 1;
    height: 100%;
    outline: 0;
  }

  & kbd {
    margin-right: 6px;
  }

  @media (pointer: coarse) {
    font-size: 16px;

    & kbd {
      display: none;
    }
  }
}

.icon {
  color: var(--accent-text);
}
