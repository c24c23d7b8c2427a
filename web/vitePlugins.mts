import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Plugin} from 'vite';

/** Turns `require('x.png')`, which the colour wheel uses, into an image source. */
export function requiredImages(): Plugin {
  return {
    name: 'required-images',
    enforce: 'pre',
    transform: {
      filter: {id: /react-native-wheel-color-picker/},
      handler: (code, id) =>
        code.replace(/require\(['"](.+?\.png)['"]\)/g, (_call, file) => {
          const png = readFileSync(path.resolve(path.dirname(id), file));
          return JSON.stringify({
            uri: `data:image/png;base64,${png.toString('base64')}`,
            width: png.readUInt32BE(16),
            height: png.readUInt32BE(20),
          });
        }),
    },
  };
}

/** Has the page ask its server where the emulators are, before the app starts. */
export function emulatorAddresses(): Plugin {
  return {
    name: 'emulator-addresses',
    transformIndexHtml: () => [
      {tag: 'script', attrs: {src: '/emulators.js'}, injectTo: 'head'},
    ],
  };
}
