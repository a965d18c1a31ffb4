.code {
  display: block;
  width: max-content;
  min-width: 2.5rem;
  max-width: 10rem;
  padding: 0.1875rem 0.5rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-brand-light);
  color: var(--mantine-color-brand-text);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}
