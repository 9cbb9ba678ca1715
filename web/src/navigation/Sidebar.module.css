.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  background: var(--brand-gradient);
  color: var(--mantine-color-white);
}

.sidebar :focus-visible {
  outline: 2px solid var(--mantine-color-blue-4);
  outline-offset: -2px;
}

.homeLink {
  padding: clamp(0.75rem, 2.4vh, 1.5rem) 1.125rem 0.25rem;
  color: inherit;
  text-decoration: none;
}

.sections {
  flex: 1;
  padding: 0 0.625rem 0.5rem;
  overflow-y: auto;
  scrollbar-color: var(--mantine-color-blue-5) transparent;
  scrollbar-width: thin;
}

.sectionTitle {
  padding: 1.2vh 0.625rem 0.125rem;
  color: var(--mantine-color-blue-3);
  font-size: var(--mantine-font-size-xs);
}

.link {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  height: clamp(1.5rem, 4.6vh - 0.5625rem, 2.25rem);
  padding: 0 0.625rem;
  border-radius: var(--mantine-radius-md);
  color: var(--mantine-color-blue-1);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}

.link:first-child {
  margin-top: 0.5rem;
}

.link:hover,
.userButton:hover {
  background: rgb(255 255 255 / 10%);
}

.link[aria-current] {
  background: var(--mantine-color-blue-1);
  color: var(--mantine-color-blue-8);
}

.userButton {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 0.5rem;
  padding: 0.625rem 1.25rem;
  border-top: 1px solid rgb(255 255 255 / 14%);
}
