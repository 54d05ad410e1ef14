/* A constant height keeps the list still while the chips change. */
.row {
  height: 46px;
  overflow-y: hidden;
}

.resultCount {
  margin-right: auto;
}
