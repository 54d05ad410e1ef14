/* A phone draws no focus ring or scrollbar track. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* As in Yoga, an item may be narrower than its longest word. */
* {
  min-width: 0;
}
