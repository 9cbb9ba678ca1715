import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The .web.js files are the libraries' own browser builds.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { rolldownOptions: { moduleTypes } },
  server: {
    proxy: {
      '/api/': {
        target: process.env.API_PROXY_TARGET,
        ws: true,
        rewrite: path => path.replace('/api', ''),
      },
    },
  },
}));
