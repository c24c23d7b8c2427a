import {readFileSync} from 'node:fs';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {emulatorAddresses, requiredImages} from './web/vitePlugins.mts';

const inRepo = (file: string): string =>
  path.resolve(import.meta.dirname, file);

const settingsFile = inRepo(process.env.DDR_SETTINGS ?? 'app.settings.json');
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig(({mode}) => {
  const demo = mode === 'demo';
  const {firebase} = JSON.parse(readFileSync(settingsFile, 'utf8'));
  if (!demo && !firebase.projectId)
    throw new Error(
      'A release build needs a Firebase project in app.settings.json: see docs/going-live.md.',
    );

  return {
    root: inRepo('web'),
    base: './',
    plugins: [
      react({jsxImportSource: 'nativewind'}),
      requiredImages(),
      demo && emulatorAddresses(),
    ],
    define: {
      __DEV__: false,
      __DEMO__: demo,
      global: 'globalThis',
      'process.env': {},
    },
    css: {postcss: {plugins: [tailwindcss(inRepo('tailwind.config.js'))]}},
    resolve: {
      extensions: [
        ...extensions.map(ending => `.web${ending}`),
        ...extensions,
        '.json',
      ],
      alias: [
        {find: /^.*\/app\.settings\.json$/, replacement: settingsFile},
        {find: '@', replacement: inRepo('src')},
        {
          find: 'react-native/Libraries/Blob/Blob',
          replacement: inRepo('web/blob.js'),
        },
        {find: /^react-native$/, replacement: 'react-native-web'},
      ],
    },
    build: {
      outDir: inRepo('dist'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
    },
  };
});
