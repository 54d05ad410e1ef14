.keyword {
  font-weight: 600;
}

.prefix {
  color: var(--secondary-text);
  font-weight: 400;
}

.match {
  background: none;
  color: var(--accent-text);
  font-weight: 700;
}
