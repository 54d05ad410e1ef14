.segments {
  display: inline-flex;
  flex-wrap: wrap;
  margin-top: 6px;
  padding: 3px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-md);
  background: var(--control-background);
}

.segment {
  position: relative;
  display: grid;
  flex: auto;
  place-items: center;
  min-height: var(--compact-control-height);
  padding: 0 min(var(--spacing-lg), 3vw);
  border-radius: var(--radius-sm);
  color: var(--secondary-text);
  font-size: var(--font-size-caption);
  font-weight: 600;

  &:has(:checked) {
    background: var(--button-background);
    color: var(--button-text);
  }

  &:active {
    opacity: 0.6;
  }

  & input {
    position: absolute;
    width: 100%;
    height: 100%;
    appearance: none;
    border-radius: inherit;
    cursor: pointer;
  }
}
