.board {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);
  gap: 0.5rem;
  height: calc(100vh - 9rem);
  min-height: 24rem;
  margin-bottom: -2rem;
}

.assignees {
  display: flex;
  gap: 0.5rem;
  overflow-x: auto;
}

.column {
  display: flex;
  flex: 1 0 13.75rem;
  flex-direction: column;
  min-width: 0;
  max-width: 22rem;
  min-height: 0;
  border: var(--divider-border);
  border-radius: var(--mantine-radius-lg);
  background: rgb(255 255 255 / 50%);
}

.column[data-unassigned] {
  border-color: var(--mantine-color-blue-2);
  background: var(--mantine-color-blue-1);
}

.column[data-drop-target] {
  outline: 2px solid var(--mantine-color-blue-6);
  outline-offset: -2px;
}

.cards {
  overflow-y: auto;
  scrollbar-width: thin;
}

.card {
  cursor: grab;
  overflow-wrap: anywhere;
}

.cardFooter {
  border-top: var(--divider-border);
}
