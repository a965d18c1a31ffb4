.scroller {
  max-height: min(36rem, 62dvh);
  overflow: auto;
  border-block: 1px solid var(--fs-border);
  background: var(--fs-rail);
  isolation: isolate;
  scroll-padding: var(--top) 0 0 var(--side);
}

.grid {
  position: relative;
  font-size: 0.8125rem;
}

.head {
  position: sticky;
  z-index: 2;
  top: 0;
  height: var(--top);
}

.row {
  position: absolute;
  width: 100%;
  height: var(--row);
}

.corner,
.from,
.to,
.cell {
  display: flex;
  align-items: center;
  height: 100%;
  padding-inline: 0.625rem;
  border: solid var(--fs-border);
  border-width: 0 1px 1px 0;
  background: var(--fs-rail);
  font-weight: 600;
}

.corner,
.from {
  position: sticky;
  z-index: 1;
  left: 0;
  gap: 0.5rem;
  width: var(--side);
  padding-left: var(--mantine-spacing-lg);
}

.corner {
  justify-content: space-between;
  color: var(--mantine-color-dimmed);
  font-size: 0.75rem;
}

.to,
.cell {
  position: absolute;
  top: 0;
  width: var(--column);
}

.to {
  flex-direction: column;
  align-items: flex-end;
  padding: 0.4375rem 0.625rem 0 0.25rem;
  font-size: 0.75rem;
  line-height: 1.25;
  text-align: end;
}

.from[data-current],
.to[data-current] {
  background: var(--mantine-color-brand-light);
}

.order {
  flex: none;
  min-width: 1.375rem;
  color: var(--mantine-color-gray-text);
  font-size: 0.6875rem;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

.name {
  display: -webkit-box;
  overflow: hidden;
  line-height: 1.2;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.cell {
  justify-content: flex-end;
  cursor: cell;
}

.cell,
.swatch {
  background: var(--fs-card);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.swatch {
  min-width: 2rem;
  border: 1px solid var(--fs-border);
  border-radius: 0.25rem;
  color: var(--mantine-color-text);
  line-height: 1.25rem;
  text-align: center;
}

.cell[data-kind='diagonal'] {
  background: repeating-linear-gradient(
    135deg,
    var(--fs-rail) 0 5px,
    var(--fs-border) 5px 6px
  );
}

:is(.cell, .swatch)[data-kind='mirrored'] {
  color: var(--mantine-color-dimmed);
  font-weight: 400;
}

:is(.cell, .swatch)[data-kind='missing'] {
  background: color-mix(
    in srgb,
    var(--mantine-color-yellow-light) 60%,
    var(--fs-card)
  );
  color: var(--mantine-color-yellow-text);
}

.field {
  position: absolute;
  inset: 0;
  width: 100%;
  padding: 0 0.625rem;
  border: 0;
  background: none;
  color: inherit;
  cursor: inherit;
  font: inherit;
  outline: 2px solid var(--mantine-color-default-border);
  outline-offset: -2px;
  text-align: end;
}

.field:focus {
  outline-color: var(--mantine-primary-color-filled);
}

.field::selection {
  background: var(--mantine-color-brand-light);
  color: var(--mantine-color-text);
}

.field[aria-invalid='true'] {
  outline-color: var(--mantine-color-error);
}
