:root {
  color-scheme: light dark;
  --desk: light-dark(#e9edf4, #060a12);
  --card: light-dark(#fff, #1a2438);
  --quiet: light-dark(#f3f4f6, #0b1320);
  --line: light-dark(#e5e7eb, #2e3b52);
  --text: light-dark(#111827, #fff);
  --muted: light-dark(#5f6675, #a6b3c5);
  --primary: light-dark(#152d5e, #60a5fa);
  --tint: light-dark(#e4ebf8, #1b3358);
  --on-primary: light-dark(#fff, #0b1320);
}

body {
  margin: 0;
  background: var(--desk);
  color: var(--text);
  font:
    13px/1.4 PlusJakartaSans-Medium,
    sans-serif;
}

#desk {
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
  display: flex;
  flex-wrap: wrap;
  gap: 28px;
  align-items: center;
  justify-content: center;
}

.phone {
  padding: 22px 10px;
  border-radius: 36px;
  background: #10151f;
  box-shadow:
    0 0 0 2px #394254,
    0 24px 48px -16px #0b132080;
}

.phone iframe {
  display: block;
  width: 360px;
  height: 640px;
  border: 0;
  border-radius: 14px;
  background: #152d5e;
  color-scheme: light;
}

.paper {
  width: 380px;
  height: 684px;
}

.panel {
  box-sizing: border-box;
  width: 340px;
  height: 684px;
  overflow-y: auto;
  padding: 16px 20px;
  display: flex;
  flex-direction: column;
  gap: 13px;
  border-radius: 24px;
  background: var(--card);

  header,
  .line {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  img {
    width: 34px;
    @media (prefers-color-scheme: dark) {
      filter: brightness(0) invert(1);
    }
  }

  h1 {
    flex: 1;
    margin: 0;
    font: 20px PlusJakartaSans-ExtraBold;
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
    display: flex;
    flex-direction: column;
    gap: 6px;
  }

  legend {
    padding: 0 0 6px;
    color: var(--muted);
    font: 11px PlusJakartaSans-Bold;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }

  button,
  select,
  input {
    box-sizing: border-box;
    min-height: 34px;
    padding: 0 10px;
    border: 0;
    border-radius: 9px;
    font: inherit;
  }

  select,
  input {
    flex: 1;
    min-width: 0;
    border: 1px solid var(--line);
    background: var(--card);
    color: inherit;
    text-overflow: ellipsis;
  }

  button {
    background: var(--tint);
    color: var(--primary);
    font-family: PlusJakartaSans-Bold;
    white-space: nowrap;
    cursor: pointer;
  }

  button:active {
    opacity: 0.7;
  }

  :disabled {
    opacity: 0.5;
    cursor: default;
  }

  .quiet,
  .modes button {
    background: none;
    color: var(--muted);
  }

  .modes {
    display: flex;
    padding: 3px;
    border-radius: 12px;
    background: var(--quiet);
  }

  .modes button {
    flex: auto;
    min-height: 30px;
  }

  .main,
  .modes [aria-pressed='true'] {
    background: var(--primary);
    color: var(--on-primary);
  }

  .main {
    min-height: 40px;
  }

  output {
    color: var(--muted);
    font-size: 12px;
  }

  output:empty {
    display: none;
  }
}
