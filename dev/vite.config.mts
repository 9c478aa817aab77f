import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, 'preview');
const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

// React Native libraries publish their web builds as *.web.js, and JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: PREVIEW_DIRECTORY,
  cacheDir: path.join(ROOT_DIRECTORY, '.cache/vite'),
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'import.meta.env.API_PORT': 8000 + PORT_OFFSET,
    'import.meta.env.INBOX_PORT': 1080 + PORT_OFFSET,
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: path.join(ROOT_DIRECTORY, 'dist/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    minify: false,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(name => path.join(PREVIEW_DIRECTORY, name)),
      moduleTypes,
    },
  },
}));
