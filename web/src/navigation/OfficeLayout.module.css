.layout {
  display: grid;
  grid-template-columns: clamp(11.75rem, 15.5vw, 14rem) minmax(0, 1fr);
  min-width: 48rem;
}

.content {
  padding: 1.5rem clamp(1.25rem, 2.2vw, 2rem) 3rem;
  outline: none;
}

.skipLink {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: 1;
  padding: 0.5rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-white);
  color: var(--mantine-color-blue-6);
  font-weight: 700;
}

.skipLink:not(:focus) {
  clip-path: inset(50%);
}
