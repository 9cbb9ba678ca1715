.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(16.5rem, 31%, 24rem);
  align-items: start;
  gap: 1rem;
}
