.deleteButton {
  margin-right: auto;
}
