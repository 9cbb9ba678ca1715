.wizard {
  max-width: 72rem;
  outline: none;
}

.stepper {
  --stepper-outline-color: var(--mantine-color-white);

  max-width: 42rem;
}

.kindCard {
  display: flex;
  align-items: flex-start;
  gap: 0.625rem;
  padding: 0.75rem;
}

.kindCard[data-checked] {
  border-color: var(--mantine-color-blue-6);
  background: var(--mantine-color-blue-0);
}

.dropZone {
  border: 2px dashed var(--mantine-color-gray-4);
  border-radius: var(--mantine-radius-md);
}

.dropZone[data-dragging] {
  border-color: var(--mantine-color-blue-6);
  background: var(--mantine-color-blue-0);
}

.mappingRow {
  display: grid;
  grid-template-columns: 9.5rem 16rem minmax(0, 1fr);
  align-items: baseline;
  gap: 1rem;
  padding: 0.3125rem 0;
  border-bottom: var(--divider-border);
}
