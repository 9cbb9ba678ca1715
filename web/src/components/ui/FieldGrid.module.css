.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 0.75rem 1rem;
  margin: 0;
}

.grid dt {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}

.grid dd {
  margin: 0;
  font-weight: 700;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.fullWidth {
  grid-column: 1 / -1;
}

.fullWidth dd {
  font-weight: 400;
}
