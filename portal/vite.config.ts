import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

/** The portal calls the API on its own origin, at every path outside `base`. */
export default defineConfig({
  root: import.meta.dirname,
  base: '/portal/',
  plugins: [react()],
  // The server's content security policy takes no inlined fonts.
  build: {assetsInlineLimit: 0},
  worker: {format: 'es'},
});
