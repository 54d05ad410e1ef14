.row {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  gap: 0 var(--spacing-lg);
}
