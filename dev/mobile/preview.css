/* A phone draws no focus ring or scrollbar track. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}
