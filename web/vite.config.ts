/// <reference types="vitest/config" />
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/office/',
  plugins: [react()],
  // The server replaces this placeholder with the nonce of its Content-Security-Policy.
  html: { cspNonce: '__CSP_NONCE__' },
  // That policy admits no data: fonts.
  build: { assetsInlineLimit: 0 },
  test: { testTimeout: 30_000 },
  server: {
    proxy: { '^/(?!office|$)': { target: process.env.API_PROXY_TARGET, ws: true } },
  },
});
