body {
  background: var(--fs-page);
  /* Plus Jakarta Sans sets its words very close. */
  word-spacing: 0.08em;
  overflow-wrap: break-word;
}

button,
input,
textarea,
select {
  word-spacing: inherit;
}

.mantine-Button-root {
  --button-height-sm: 2.5rem;
  --button-height-xs: 2.125rem;
  font-weight: 700;
}

.mantine-Input-wrapper {
  --input-height-sm: 2.5rem;
}

.mantine-Input-wrapper[data-variant='default'] {
  --input-bg: var(--fs-card);
}

.mantine-Input-input:focus {
  outline: 2px solid var(--input-bd);
  outline-offset: -1px;
}

.mantine-Popover-dropdown {
  box-shadow: var(--mantine-shadow-lg);
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
  font-weight: 600;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: 0.8125rem;
  line-height: 1.4;
}

.mantine-Badge-root {
  --badge-height-md: 1.5rem;
  --badge-fz-md: 0.75rem;
  min-width: max-content;
  letter-spacing: 0;
  text-transform: none;
}

.mantine-Alert-root {
  border: 0;
  border-inline-start: 4px solid currentcolor;
}

.mantine-Modal-title {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-SegmentedControl-root {
  border-radius: 0.875rem;
  background: var(--fs-quiet);
}

.mantine-SegmentedControl-label {
  padding: 0.32rem 0.875rem;
  font-weight: 600;
}

.mantine-SegmentedControl-label[data-active] {
  background: var(--mantine-primary-color-filled);
  color: var(--fs-on-ink);
  transition: none;
}

.mantine-SegmentedControl-indicator {
  display: none;
}

.mantine-Pagination-control[data-active],
.mantine-Notification-icon {
  color: var(--fs-on-ink);
}

.mantine-Paper-root {
  --paper-border-color: var(--fs-border);
}

.mantine-Table-table {
  --table-border-color: var(--fs-border);
  --table-hover-color: var(--fs-quiet);
}

.tabler-icon {
  flex: none;
  stroke-width: 1.75;
}

/* What is about to be replaced fades, but only when the wait is long enough to notice. */
[aria-busy='true'] {
  opacity: 0.5;
  transition: opacity 150ms 250ms;
}
