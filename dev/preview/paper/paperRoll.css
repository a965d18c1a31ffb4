.roll {
  --mono: ui-monospace, 'DejaVu Sans Mono', Menlo, 'Liberation Mono', monospace;
  display: flex;
  flex-direction: column;
  width: 380px;
  max-width: 100%;
  height: 100%;
  min-height: 0;
}

.roll-printer {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 14px 16px 26px;
  border-radius: 18px 18px 8px 8px;
  background: linear-gradient(#2b3446, #171d29);
  box-shadow: 0 6px 14px rgb(0 0 0 / 30%);
  color: #fff;
  font-size: 13px;
  font-weight: 600;
}

.roll-printer::after {
  content: '';
  position: absolute;
  inset: auto 10px 0;
  height: 8px;
  border-radius: 4px 4px 0 0;
  background: #05070b;
}

.roll-lamp {
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: #34d399;
}

.roll-lamp-off {
  background: #4b5563;
}

.roll-lamp-hanging {
  background: #fbbf24;
}

.roll-name {
  flex: 1;
}

.roll-printer button {
  padding: 7px 11px;
  border: 0;
  border-radius: 8px;
  background: #3a455b;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.roll-printer button[aria-pressed='true'] {
  background: #fff;
  color: #111827;
}

.roll-printer button:disabled {
  opacity: 0.45;
  cursor: default;
}

.roll-paper {
  flex: 1;
  min-height: 0;
  overflow-y: auto;
  overflow-anchor: none;
  scrollbar-width: thin;
}

.roll-sheet {
  container-type: inline-size;
  box-sizing: border-box;
  width: calc(var(--width-mm) * 4.4px);
  max-width: 100%;
  margin: 0 auto;
  padding: 16px 14px 0;
  border-bottom: 1px dashed #cfc9b8;
  background: #fffdf6;
  box-shadow: 0 3px 6px rgb(0 0 0 / 18%);
  color: #1c1b22;
}

.roll-cut {
  margin-bottom: 12px;
  border-bottom: 0;
}

/* A monospace letter is about 0.61 em wide. */
.roll-line {
  height: 1.35em;
  font: calc(100cqw / var(--columns) / 0.61) / 1.35 var(--mono);
  text-rendering: geometricPrecision;
  white-space: pre;
}

.roll-line span {
  display: inline-block;
  transform: scale(var(--scale-x, 1), var(--scale-y, 1));
  transform-origin: top left;
}

.roll-bold {
  font-weight: 700;
}

.roll-wide {
  --scale-x: 2;
}

.roll-tall {
  --scale-y: 2;
  height: 2.7em;
}

.roll-centered {
  text-align: center;
}

.roll-centered span {
  transform-origin: top center;
}

.roll-hex {
  margin: 0 10px 2px;
  padding: 12px 14px;
  background: #0b1320;
  color: #d7e3f7;
  font: 11px/1.6 var(--mono);
}

.roll-hex code {
  font: inherit;
}

.roll-hex figcaption {
  color: #94a3b8;
}

.roll-note {
  margin: 20px;
  font-size: 13px;
  text-align: center;
}
