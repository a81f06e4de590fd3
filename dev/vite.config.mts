import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { ADDRESS } from './server/address.ts';
import { pdfEndpoint } from './server/pdfEndpoint.ts';
import { worklets } from './server/worklets.ts';

const address = { ...ADDRESS, strictPort: true };

// Libraries ship their own `.web` builds. The app has none.
const plain = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain, '.json'];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [worklets(), react(), pdfEndpoint()],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    // The scan does not follow workers, and a package found late would reload the page.
    entries: ['index.html', 'stand-ins/database/worker.ts'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, plugins: [worklets()] },
  },
  worker: { format: 'es' },
  // Only the browser tests use the build, and it never leaves this machine.
  build: { outDir: 'build/preview', minify: false, reportCompressedSize: false },
  server: address,
  preview: address,
});
