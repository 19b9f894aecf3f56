/* Important declarations of a shadow tree override even the page's important ones. */
:host {
  all: initial !important;
}

.label,
.prompt {
  box-sizing: border-box;
  align-items: center;
  border: 1px solid var(--color-border);
  background: var(--color-surface);
  color: var(--color-text);
  font:
    600 0.75em / 1.5 system-ui,
    sans-serif;
  direction: ltr;
}

.label {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 0 6px;
  margin-inline-start: 8px;
  padding: 1px 9px 1px 8px;
  border-radius: 11px;
}

.mark {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: 85% 0;
  background: var(--color-accent);
}

.update {
  padding-inline-start: 6px;
  border-inline-start: 1px solid var(--color-border);
  color: var(--color-accent);
}

.prompt {
  position: fixed;
  right: 16px;
  bottom: 16px;
  z-index: 1000;
  display: flex;
  flex-wrap: wrap;
  gap: 4px 10px;
  max-width: calc(100vw - 32px);
  padding: 8px 8px 8px 18px;
  border-radius: 22px;
  box-shadow: 0 6px 24px var(--color-shadow);
  font-size: 0.875em;
}

.prompt .mark {
  width: 14px;
  height: 14px;
}

button {
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 14px;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.action {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.dismiss {
  background: none;
  color: var(--color-text-muted);
}

@media print {
  .label,
  .prompt {
    display: none;
  }
}
