.caption {
  color: var(--secondary-text);
  font-size: var(--font-size-caption);
}

.sectionLabel {
  color: var(--secondary-text);
  font-size: var(--font-size-label);
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
