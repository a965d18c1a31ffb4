.drop {
  display: grid;
  border: 2px dashed var(--mantine-color-default-border);
  background: var(--fs-rail);
  place-content: center;
}

.drop[data-accept] {
  border-color: var(--mantine-primary-color-filled);
  background: var(--mantine-color-brand-light);
}

.sheet {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 1px;
  margin-block: 0.5rem;
  overflow: clip;
  border: 1px solid var(--fs-border);
  border-radius: var(--mantine-radius-sm);
  background: var(--fs-border);
  font-size: 0.75rem;
}

.sheet span {
  padding: 0.3125rem 0.375rem;
  background: var(--fs-card);
}

.sheet span:nth-child(-n + 3) {
  background: var(--fs-rail);
  font-weight: 700;
}
