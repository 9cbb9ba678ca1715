.parentLink {
  display: flex;
  align-items: center;
  gap: 0.125rem;
  width: fit-content;
  margin: -0.5rem 0 0.25rem -0.25rem;
  font-weight: 700;
}

.heading {
  min-width: 0;
  overflow-wrap: anywhere;
}
