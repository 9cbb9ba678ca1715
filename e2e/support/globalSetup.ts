import { resolve } from 'node:path';
import { startTestServer } from '../../dev/testing/testServer';

/** Builds both clients and serves them against the real server. Workers inherit TEST_PREVIEW_URL. */
export default async function setUpEndToEndTests() {
  const { build, preview } = await import('vite');
  const buildClient = async (configFile: string, outputDirectory: string) => {
    const config = {
      configFile,
      logLevel: 'error' as const,
      build: { outDir: resolve(outputDirectory), emptyOutDir: true },
    };
    await build(config);
    return config;
  };

  const officeConfig = await buildClient('web/vite.config.ts', 'build/e2e/office');
  const stopServer = await startTestServer({ WEB_DIRECTORY: officeConfig.build.outDir });

  process.env.API_PROXY_TARGET = process.env.TEST_SERVER_URL;
  const previewConfig = await buildClient('dev/preview/vite.config.mts', 'build/e2e/preview');
  const previewServer = await preview({
    ...previewConfig,
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.TEST_PREVIEW_URL = previewServer.resolvedUrls!.local[0];

  return async () => {
    await previewServer.close();
    await stopServer();
  };
}
