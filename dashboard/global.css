@import '@fontsource/figtree/400.css';
@import '@fontsource/figtree/500.css';
@import '@fontsource/figtree/600.css';
@import '@fontsource/figtree/700.css';

/* layout/Theme.jsx sets the colour, spacing, radius and font size properties. */
:root {
  --control-height: 40px;
  --compact-control-height: 32px;
  --page-padding: var(--spacing-xxl);
  --dock-clearance: 0px;
}

@media (width < 760px), (pointer: coarse) {
  :root {
    --control-height: 44px;
    --compact-control-height: 44px;
  }
}

@media (width < 760px) {
  :root {
    --page-padding: var(--spacing-lg);
    --dock-clearance: 77px;
  }
}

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
input,
select,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
select,
summary {
  cursor: pointer;
}

a {
  color: inherit;
  text-decoration: none;
}

p a,
ol a {
  color: var(--accent-text);
  text-decoration: underline;
  text-underline-offset: 2px;
}

ul,
fieldset {
  padding: 0;
  border: 0;
  list-style: none;
}

strong {
  color: var(--primary-text);
  font-weight: 600;
}

code {
  padding: 1px 5px;
  border-radius: var(--radius-xs);
  background: var(--control-background);
  font-family: ui-monospace, monospace;
  font-size: var(--font-size-caption);
}

kbd {
  display: inline-block;
  flex: none;
  min-width: 20px;
  padding: 0 5px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-xs);
  color: var(--secondary-text);
  font-family: inherit;
  font-size: var(--font-size-label);
  font-weight: 600;
  line-height: 18px;
  text-align: center;
}

::placeholder {
  color: var(--secondary-text);
  opacity: 1;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
