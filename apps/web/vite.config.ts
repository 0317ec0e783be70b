import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  base: '/portal/',
  plugins: [react(), compression({ algorithms: ['gzip'] })],
  build: { chunkSizeWarningLimit: 1000 },
  // In development everything outside the portal goes to a running server, so that the cookie is same-origin.
  server: { proxy: { '^/(?!portal)': 'http://127.0.0.1:8080' } },
});
