import { startTestServer } from './testServer';

declare global {
  // Jest passes state from global setup to global teardown only through globals.
  var stopTestServer: () => Promise<void>;
}

export default async function setUpJest(): Promise<void> {
  globalThis.stopTestServer = await startTestServer();
}
