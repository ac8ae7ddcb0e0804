import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // The entry chunk holds the Firebase SDK, React and Mantine. Pages load on demand.
  build: { chunkSizeWarningLimit: 1800 },
});
