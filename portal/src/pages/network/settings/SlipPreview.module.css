.tray {
  padding: 1.5rem 0.5rem;
  border-radius: var(--mantine-radius-md);
  background: var(--fs-border);
}

.paper {
  box-sizing: content-box;
  margin-inline: auto;
  padding: 1.25rem 1rem 2rem;
  background: white;
  color: black;
  font: 0.8125rem / 1.35 var(--mantine-font-family-monospace);
  /* A torn edge. */
  mask: conic-gradient(
      from -45deg at bottom,
      transparent,
      black 1deg 89deg,
      transparent 90deg
    )
    50% / 0.75rem 100%;
  white-space: pre;
  word-spacing: 0;
}

.paper [data-centered] {
  text-align: center;
}

.paper [data-style='bold'] {
  font-weight: 700;
}

.paper [data-style='large'] {
  font-size: 2em;
  font-weight: 700;
}
