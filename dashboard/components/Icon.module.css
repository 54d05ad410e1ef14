.icon {
  flex: none;
  fill: currentColor;
}

.spinner {
  flex: none;
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 800ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 360deg;
  }
}
