.address {
  overflow-wrap: anywhere;
}
