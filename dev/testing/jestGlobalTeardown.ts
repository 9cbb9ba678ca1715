export default function tearDownJest(): Promise<void> {
  return globalThis.stopTestServer();
}
