.timeline {
  /* Timeline sizes its gaps and connecting lines from this variable. */
  --mantine-spacing-xl: 0.875rem;
}
