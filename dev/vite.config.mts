import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// As in Metro, a library's platform-specific file takes precedence.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Some React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Without this transform, Reanimated's animations and gestures do nothing. */
function createWorkletsPlugin(filePattern: RegExp): Plugin {
  return {
    name: 'react-native-worklets',
    transform: {
      filter: {
        id: filePattern,
        code: /['"](worklet|react-native-(reanimated|gesture-handler|worklets))['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          compact: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  publicDir: '../src/assets/audio',
  appType: 'mpa',
  plugins: [createWorkletsPlugin(/\.tsx?$/)],
  define: {__DEV__: 'true', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: {extensions},
      plugins: [createWorkletsPlugin(/\.js$/)],
    },
  },
  server: {host: 'localhost'},
});
