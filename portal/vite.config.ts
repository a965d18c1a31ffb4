import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

/** The portal calls the API on its own origin, at every path outside `base`. */
export default defineConfig({
  root: import.meta.dirname,
  base: '/portal/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      output: {
        // These change less often than the portal, so browsers can keep them.
        codeSplitting: {
          groups: [
            {name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/},
          ],
        },
      },
    },
  },
  worker: {format: 'es'},
});
