import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/office/',
  plugins: [react()],
  server: {
    proxy: { '^/(?!office|$)': { target: process.env.API_PROXY_TARGET, ws: true } },
  },
});
