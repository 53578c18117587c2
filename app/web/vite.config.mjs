import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';

const hasJsx = id =>
  id.endsWith('.js') &&
  (!id.includes('/node_modules/') ||
    id.includes('/react-native-markdown-display/'));
const EXTENSIONS = ['.js', '.mjs', '.ts', '.tsx'];

// React Native code keeps JSX in .js files, which Vite does not expect.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    hasJsx(id)
      ? transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}})
      : null,
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  logLevel: 'warn',
  plugins: [jsxInJs],
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
  },
  build: {
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
});
