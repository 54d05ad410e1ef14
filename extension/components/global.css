@import '@fontsource/figtree/400.css';
@import '@fontsource/figtree/600.css';
@import '@fontsource/figtree/700.css';

*,
::before,
::after {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  scrollbar-width: thin;
}

body {
  background: var(--screen-background);
  color: var(--primary-text);
  font-family: Figtree, system-ui, sans-serif;
  font-size: var(--font-size-body);
  line-height: 1.4;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

a,
button {
  cursor: pointer;
  text-decoration: none;

  &:active {
    opacity: 0.6;
  }
}

svg {
  flex: none;
}

ul {
  padding: 0;
  list-style: none;
}

::placeholder {
  color: var(--secondary-text);
  opacity: 1;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

/* Safari on iOS zooms in on a focused field whose text is under 16 px. */
@media (pointer: coarse) {
  input {
    font-size: 16px;
  }
}
