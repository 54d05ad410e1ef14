.swatches {
  display: flex;
  flex-wrap: wrap;
  margin-top: 6px;

  /* Two even rows, where all eight do not fit in one. */
  @media (width < 420px) {
    width: calc(4 * 44px);
  }
}

.swatch {
  width: 44px;
  height: 44px;
  padding: 5px;
  appearance: none;
  border: 2px solid transparent;
  border-radius: 50%;
  background: currentColor content-box;
  cursor: pointer;

  &:checked {
    border-color: var(--primary-text);
  }

  &:active {
    opacity: 0.6;
  }
}
