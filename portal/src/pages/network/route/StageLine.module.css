.scroller {
  max-height: 21rem;
  overflow-y: auto;
  border-block: 1px solid var(--fs-border);
  outline-offset: -2px;
}

.line {
  position: relative;
  margin: 0;
  padding: 0;
  isolation: isolate;
}

.line::after {
  position: absolute;
  inset: 1.5rem auto 1.5rem calc(var(--mantine-spacing-lg) + 0.875rem - 1px);
  border-left: 2px solid var(--mantine-primary-color-filled);
  content: '';
}

.stage {
  position: absolute;
  inset-inline: 0;
  display: flex;
  align-items: center;
  padding-inline: var(--mantine-spacing-lg) 0.75rem;
}

.stage:hover,
.stage:focus-within {
  background: var(--fs-rail);
}

.stage [data-disabled] {
  background: none;
  opacity: 0.5;
}

.dot {
  z-index: 1;
  display: grid;
  flex: none;
  width: 1.75rem;
  height: 1.75rem;
  border: 2px solid var(--mantine-primary-color-filled);
  border-radius: 50%;
  background: var(--fs-card);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: -0.03em;
  place-content: center;
}

.dot[data-end] {
  background: var(--mantine-primary-color-filled);
  color: var(--fs-on-ink);
}

.words {
  flex: 1;
  min-width: 0;
  margin-inline: 0.75rem;
}
