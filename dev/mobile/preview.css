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

/* As in Yoga, an item shrinks only when told to, and then below its longest word. */
* {
  flex-shrink: 0;
  min-width: 0;
}
