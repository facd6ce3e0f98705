import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { settings } from './dev/settings.mjs';

// Libraries ship their browser implementations as .web.* files.
const sourceExtensions = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
];

/** Runs the Babel plugin that gives each worklet its closure, as Metro does. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler)|worklet/,
      },
      handler: (code, id) =>
        transformAsync(code, {
          filename: id,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        }),
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [createWorkletsPlugin()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    port: settings.previewPort,
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${settings.apiPort}`,
        rewrite: path => path.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
  preview: { port: settings.previewPort },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
