:root {
  color-scheme: light dark;
  --line: color-mix(in srgb, CanvasText 18%, Canvas);
  background: color-mix(in srgb, CanvasText 8%, Canvas);
  font:
    13px system-ui,
    sans-serif;
}

body {
  margin: 0;
}

.shell {
  display: flex;
  justify-content: safe center;
  align-items: center;
  gap: 32px;
  min-height: 100vh;
}

.device {
  display: flex;
  align-items: center;
  gap: 20px;
}

iframe {
  flex: none;
  max-height: calc(100vh - 40px);
  border: 8px solid black;
  border-radius: 28px;
  outline: 1px solid var(--line);
}

.controls {
  flex: none;
  width: 210px;
}

h2 {
  margin: 0;
  font-size: 18px;
}

fieldset {
  display: grid;
  gap: 6px;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 6px;
  font:
    11px ui-monospace,
    monospace;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 26px;
}

button,
select,
.file-button {
  justify-content: center;
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 8px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: Canvas;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.file-button input {
  width: 0;
  opacity: 0;
}

.file-button:has(:focus-visible) {
  outline: auto;
}

@media (width < 660px) {
  .controls,
  .device + .device {
    display: none;
  }

  iframe {
    width: 100vw;
    height: 100vh;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
}
