.itemButton:disabled {
  background: none;
  opacity: 0.4;
}
