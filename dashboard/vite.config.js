import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [react()],
  build: {
    // The Content-Security-Policy allows no data: URL as a font.
    assetsInlineLimit: 0,
    // One bundle, so that every page still opens offline and after a deployment.
    chunkSizeWarningLimit: 900,
  },
});
