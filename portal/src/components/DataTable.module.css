.scroller {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.table th {
  background: var(--fs-rail);
  color: var(--mantine-color-dimmed);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.table td {
  height: 3.25rem;
}

.table :is(th, td) {
  padding: 0.5rem 0.625rem;
}

.table :is(th, td):first-child {
  padding-inline-start: var(--mantine-spacing-lg);
}

.table :is(th, td):last-child {
  padding-inline-end: var(--mantine-spacing-lg);
}

.table [data-numeric] {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}
