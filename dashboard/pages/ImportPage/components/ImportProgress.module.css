.progress {
  display: grid;
  align-content: center;
  gap: var(--spacing-sm);
  min-height: var(--control-height);

  & progress {
    width: 100%;
    height: 6px;
    overflow: hidden;
    border: 0;
    border-radius: var(--radius-pill);
    background-color: var(--divider);
    appearance: none;
  }

  & progress::-webkit-progress-bar {
    background: none;
  }

  & progress::-webkit-progress-value {
    background: var(--accent);
  }

  & progress::-moz-progress-bar {
    background: var(--accent);
  }

  & progress:indeterminate::-moz-progress-bar {
    background: none;
  }

  & progress:indeterminate {
    background-image: linear-gradient(var(--accent), var(--accent));
    background-position: 50%;
    background-repeat: no-repeat;
    background-size: 30%;
    animation: slide 900ms ease-in-out infinite alternate;
  }
}

@keyframes slide {
  from {
    background-position: 0;
  }

  to {
    background-position: 100%;
  }
}
