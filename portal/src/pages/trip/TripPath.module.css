.ground {
  border-top: 1px solid var(--fs-border);
  background: radial-gradient(var(--fs-border) 1px, transparent 1px) 0 0 / 20px
    20px var(--fs-rail);
}

.ground svg {
  display: block;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.ground text {
  fill: var(--mantine-color-text);
  font-size: 0.6875rem;
  font-weight: 700;
}

.route {
  stroke: var(--mantine-color-default-border);
  stroke-dasharray: 2 6;
  stroke-width: 2;
}

.trail {
  stroke: var(--fs-series);
  stroke-opacity: 0.35;
  stroke-width: 2;
}

.pings {
  stroke: var(--fs-series);
  stroke-width: 4;
}

.dot {
  fill: var(--mantine-color-default-border);
}

.stop {
  fill: var(--fs-card);
  stroke: var(--mantine-color-default-border);
  stroke-width: 2;
}

.stop[data-reached='true'] {
  stroke: var(--mantine-primary-color-filled);
}

.bus {
  fill: var(--mantine-color-green-filled);
  stroke: var(--fs-card);
  stroke-width: 3;
}

.scale {
  stroke: var(--mantine-color-dimmed);
  stroke-width: 1.5;
}
