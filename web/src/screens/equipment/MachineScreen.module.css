.summary {
  display: grid;
  gap: var(--mantine-spacing-md);
}

@media (min-width: 80em) {
  .summary {
    grid-template-columns: 1fr 2fr;
  }
}
