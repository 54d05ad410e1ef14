.card {
  display: grid;
  gap: var(--spacing-lg);
  padding: var(--spacing-lg);
  border: 1px solid var(--card-border);
  border-radius: var(--radius-md);
  background: var(--card-background);
}

.header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-sm) var(--spacing-md);
}

.iconTile {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-sm);
  background: var(--accent-fill);
  color: var(--accent-text);
}

.text {
  flex: 1 1 150px;
}

.title {
  font-size: var(--font-size-heading);
  font-weight: 700;
}

.list {
  margin-bottom: -10px;
}

.row {
  padding: 10px 0;
  border-top: 1px solid var(--divider);
}

.list:first-child > .row:first-child {
  padding-top: 0;
  border-top: 0;
}

.label {
  font-weight: 600;
}

.controls {
  display: flex;
  align-items: center;
  gap: var(--spacing-xs);
  margin-left: auto;
}
