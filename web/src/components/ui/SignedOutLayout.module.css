.layout {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.75rem;
  min-height: 100vh;
  padding: 1rem;
  background: var(--brand-gradient);
  color: var(--mantine-color-white);
}

.card {
  width: min(26rem, 100%);
  color: var(--mantine-color-text);
}
