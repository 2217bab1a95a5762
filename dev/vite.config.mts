import path from 'node:path';

import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import svgr from 'vite-plugin-svgr';

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../.cache');
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const ADDRESS = { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true };

/** Compiles the worklets in the app and in the one library component that ships them uncompiled. */
function compileWorklets(): ReturnType<typeof babel> {
  return babel({
    include: [/\.tsx?$/, /ReanimatedSwipeable/],
    exclude: [],
    presets: [
      {
        preset: () => ({ plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]] }),
        rolldown: { filter: { code: /react-native-reanimated/ } },
      },
    ],
  });
}

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
  clearScreen: false,
  plugins: [svgr({ include: '**/@material-symbols/**/*.svg' }), react(), compileWorklets()],
  define: { __DEV__: process.env.NODE_ENV !== 'production', global: 'globalThis' },
  resolve: {
    tsconfigPaths: true,
    extensions: EXTENSIONS,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [compileWorklets()] } },
  build: {
    outDir: path.join(CACHE_DIRECTORY, 'preview'),
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
  },
  preview: ADDRESS,
  server: {
    ...ADDRESS,
    proxy: {
      '/api': { target: `http://127.0.0.1:${process.env.PORT ?? 3000}`, rewrite: (url) => url.slice('/api'.length) },
    },
  },
});
