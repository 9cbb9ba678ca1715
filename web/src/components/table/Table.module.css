.card {
  min-width: 0;
  overflow: clip;
  scroll-margin-top: 8rem;
}

.scrollArea {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.table {
  width: 100%;
  border-collapse: collapse;
  line-height: 1.35;
}

.table[aria-busy='true'] {
  cursor: progress;
}

.table :is(th, td) {
  height: 2.5rem;
  padding: 0.375rem 0.625rem;
  border-top: var(--divider-border);
  text-align: left;
}

.table td {
  max-width: 26rem;
  overflow-wrap: break-word;
}

.table :is(th, td):first-child {
  padding-left: 1rem;
}

.table :is(th, td):last-child {
  padding-right: 1rem;
}

.table th {
  height: 2.25rem;
  background: var(--mantine-color-gray-0);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.table th[aria-sort] {
  color: var(--mantine-color-text);
}

.table [data-format] {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.table [data-format]:not([data-format^='date']) {
  text-align: right;
}

.table tr[data-clickable]:is(:hover, :focus-within),
.table tr[data-selected] {
  background: var(--mantine-color-blue-0);
}

.table tr[data-clickable] {
  cursor: pointer;
}

.selectionCell {
  width: 2.5rem;
}

.selectionBar {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--mantine-color-blue-1);
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 1.5rem;
  font: inherit;
}

.sortButton:hover {
  color: var(--mantine-color-blue-6);
}

.dividedRow {
  border-top: var(--divider-border);
}

@media (width < 80em) {
  .table [data-visibility='wide'] {
    display: none;
  }
}
