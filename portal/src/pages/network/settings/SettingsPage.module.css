.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: flex-start;
  padding: 0.25rem;
  border-radius: 0.875rem;
  background: var(--fs-quiet);
}

.tabs a {
  padding: 0.4375rem 1rem;
  border-radius: 0.625rem;
  color: var(--mantine-color-gray-text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.tabs a:hover {
  color: var(--mantine-color-text);
}

.tabs a[aria-current] {
  background: var(--mantine-primary-color-filled);
  color: var(--fs-on-ink);
}
