.summary {
  outline: none;
}

.actions {
  &:empty {
    display: none;
  }

  @media (width < 520px) {
    & > :is(a, button) {
      flex-grow: 1;
    }
  }
}
