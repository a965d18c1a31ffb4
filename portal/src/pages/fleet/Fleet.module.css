.buses {
  margin: 0;
  padding: 0;
  container-type: inline-size;
}

.bus {
  position: relative;
  display: grid;
  grid-template:
    'who figures'
    'line line' / minmax(0, 1fr) auto;
  gap: 0.625rem 1.75rem;
  align-items: center;
  padding: 0.875rem var(--mantine-spacing-lg);
  border-top: 1px solid var(--fs-border);
}

.bus:hover {
  background: var(--fs-rail);
}

/* The whole row opens the trip. */
.open::after {
  position: absolute;
  z-index: 1;
  inset: 0;
  content: '';
}

.figures {
  display: grid;
  grid-area: figures;
  grid-template-columns: 3.25rem minmax(6.25rem, auto) 7.5rem;
  gap: 1rem;
  align-items: center;
  text-align: end;
  white-space: nowrap;
}

.line {
  grid-area: line;
  min-width: 0;
}

.stage {
  position: relative;
  display: flex;
  gap: 0.5rem;
  align-items: baseline;
  width: fit-content;
  max-width: 100%;
  margin-bottom: 2px;
}

.track {
  position: relative;
  height: 1.75rem;
  margin-inline: 0.75rem;
}

.track > svg {
  display: block;
  width: 100%;
  height: 100%;
  overflow: visible;
}

.marker {
  position: absolute;
  top: 50%;
  outline: 3px solid var(--fs-card);
  translate: -50% -50%;
}

@media (prefers-reduced-motion: no-preference) {
  .marker,
  .stage {
    transition:
      left 600ms,
      translate 600ms;
  }
}

@container (width >= 58rem) {
  .bus {
    grid-template: 'who line figures' / 14.5rem minmax(0, 1fr) auto;
  }
}

@container (width < 32rem) {
  .bus {
    grid-template: 'who' 'line' 'figures' / minmax(0, 1fr);
  }
}
