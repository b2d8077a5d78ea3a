import {join} from 'node:path';

import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

const projectDirectory = join(import.meta.dirname, '..');
// `.web.*` selects the libraries' own web builds; this project has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-progress and react-native-animatable ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;
// The bundler otherwise warns whenever the machine is busy.
const checks = {bundlerTimings: false};

/** react-native-dropdownalert loads its images with require(), which only Metro supports in an ES module. */
const imageRequirePlugin: Plugin = {
  name: 'image-require',
  enforce: 'pre',
  transform: {
    filter: {id: /react-native-dropdownalert/},
    handler(source) {
      const imagePaths: string[] = [];
      const body = source.replace(
        /require\(('[^']+\.png')\)/g,
        (_call, path: string) => `image${imagePaths.push(path)}`,
      );
      const imports = imagePaths.map((path, index) => `import image${index + 1} from ${path};`);
      return {code: imports.join('') + body, map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: join(import.meta.dirname, 'preview'),
  cacheDir: join(projectDirectory, '.cache/vite'),
  envDir: projectDirectory,
  envPrefix: 'MAPBOX_ACCESS_TOKEN',
  appType: 'mpa',
  clearScreen: false,
  logLevel: 'warn',
  plugins: [imageRequirePlugin, react()],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    // Pre-bundling would separate the module from its .wasm file.
    exclude: ['@evolu/sqlite-wasm'],
    rolldownOptions: {moduleTypes, resolve: {extensions}, plugins: [imageRequirePlugin]},
  },
  worker: {format: 'es', rolldownOptions: {checks}},
  server: {host: '127.0.0.1', strictPort: true, cors: false, warmup: {clientFiles: ['appEntry.tsx']}},
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks,
      input: ['index.html', 'app.html'].map(name => join(import.meta.dirname, 'preview', name)),
    },
  },
}));
