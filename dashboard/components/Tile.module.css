.tile {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size);
  height: var(--size);
  overflow: hidden;
  border-radius: 24%;
  color: var(--on-accent-text);
  font-size: calc(var(--size) * 0.42);
  font-weight: 700;

  &::before {
    content: attr(data-letter);
  }
}

/* Favicons are drawn for a light tab strip, so the backing is white in both schemes. */
.favicon {
  position: absolute;
  width: 100%;
  height: 100%;
  padding: 20%;
  background: white;
  object-fit: contain;

  &[data-loaded='false'] {
    opacity: 0;
  }
}
