.toasts {
  position: fixed;
  z-index: 3;
  inset: auto var(--spacing-md) max(56px, var(--dock-clearance) + var(--spacing-md));
  display: grid;
  justify-items: center;
  gap: var(--spacing-sm);
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  width: min(100%, 440px);
  min-height: 52px;
  padding: 6px var(--spacing-sm) 6px 14px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-lg);
  background: var(--sheet-background);
  box-shadow: 0 8px 28px -12px var(--scrim);
  pointer-events: auto;
  animation: slide-in 240ms ease-out;
}

.message {
  flex: 1;
  font-weight: 600;
}

.info {
  color: var(--secondary-text);
}

.success {
  color: var(--success-text);
}

.error {
  color: var(--error-text);
}

@keyframes slide-in {
  from {
    translate: 0 var(--spacing-lg);
  }
}
