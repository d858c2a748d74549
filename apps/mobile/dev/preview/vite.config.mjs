import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: 'true'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    // Libraries ship their browser renderers as .web.js files. The app has none of its own.
    extensions: ['.web.js', '.mjs', '.js', '.json'],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions: ['.web.js', '.mjs', '.js', '.json']}}},
  server: {host: '127.0.0.1', strictPort: true},
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
  clearScreen: false,
});
