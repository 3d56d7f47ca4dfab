import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig} from 'vite';

// Libraries ship their browser variants as `.web.*` files, and some ship JSX in `.js` files.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(import.meta.dirname, '../../build/vite'),
  plugins: [react()],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {extensions, alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {moduleTypes, resolve: {extensions}},
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'app.html'].map(fileName => path.join(import.meta.dirname, fileName)),
    },
  },
}));
