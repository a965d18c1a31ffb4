.mark {
  width: 2.125rem;
  height: 2.125rem;
  background: var(--mantine-primary-color-filled);
  mask: url('../theme/mark.svg') center / contain no-repeat;
}

.skip {
  position: fixed;
  z-index: 400;
  top: 0.5rem;
  left: 0.5rem;
}

.skip:not(:focus) {
  translate: 0 -4rem;
}

.rail {
  position: fixed;
  inset: 0 auto 0 0;
  width: 15.5rem;
  border-right: 1px solid var(--fs-border);
}

.sidebar {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--fs-rail);
}

.links {
  flex: 1;
  padding: 0.25rem 0.75rem 0.75rem;
  overflow-y: auto;
  scrollbar-width: thin;
}

.caption {
  margin: 0.875rem 0.75rem 0.25rem;
  color: var(--mantine-color-dimmed);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.link {
  display: flex;
  gap: 0.625rem;
  align-items: center;
  min-height: 2.125rem;
  padding: 0 0.75rem;
  border-radius: 0.625rem;
  color: var(--mantine-color-gray-text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.link:hover,
.account:hover {
  background: var(--mantine-primary-color-light);
}

.link[aria-current='page'] {
  background: var(--mantine-primary-color-filled);
  color: var(--fs-on-ink);
}

.account {
  display: flex;
  gap: 0.625rem;
  align-items: center;
  padding: 0.75rem 1rem;
  border-top: 1px solid var(--fs-border);
}

.account.account:focus-visible {
  outline-offset: -2px;
}

.bar {
  position: sticky;
  z-index: 100;
  top: 0;
  height: 3.75rem;
  padding: 0 1.25rem 0 0.75rem;
  border-bottom: 1px solid var(--fs-border);
  background: var(--fs-page);
}

.main {
  padding: 1.5rem 1.25rem 3rem;
  outline: none;
}

.main > * {
  max-width: 90rem;
  margin-inline: auto;
}

@media (width < 62em), (pointer: coarse) {
  .link {
    min-height: 2.75rem;
  }
}

@media (width >= 62em) {
  .main {
    margin-left: 15.5rem;
    padding: 1.75rem 2rem 3rem;
  }
}
