import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const {PREVIEW_PORT = '5173', API_URL = 'http://127.0.0.1:3000'} = process.env;

// Libraries keep their browser code in `.web` files, and some ship JSX in `.js`.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const server = {
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': {
        target: API_URL,
        rewrite: (path: string) => path.slice('/api'.length),
      },
    },
  };
  return {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite/preview',
    plugins: [react()],
    define,
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        transform: {define},
      },
    },
    build: {
      chunkSizeWarningLimit: 5_000,
      rolldownOptions: {
        input: [
          `${import.meta.dirname}/index.html`,
          `${import.meta.dirname}/phone.html`,
        ],
        moduleTypes,
      },
    },
    server,
    preview: server,
  };
});
