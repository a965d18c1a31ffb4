.bar {
  display: grid;
  gap: 0.625rem;
  padding: 0.625rem;
  background: var(--fs-rail);
}

.bar[data-dirty] {
  position: sticky;
  z-index: 10;
  bottom: 0.75rem;
  border-color: var(--mantine-color-default-border);
  background: var(--fs-card);
  box-shadow: var(--mantine-shadow-lg);
}

/* Keeps the field in focus from under the bars. */
:root:has(.bar) {
  scroll-padding-block: 4.5rem 5.5rem;
}
