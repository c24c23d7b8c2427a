import {spawnSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {demoTracesIn} from '../scripts/lib/demoTraces';

const real = {
  firebase: {
    apiKey: 'key',
    projectId: 'haulage-live',
    appId: 'app',
    authDomain: 'haulage-live.example',
  },
  sentryDsn: '',
};
const blank = {
  firebase: {apiKey: '', projectId: '', appId: '', authDomain: ''},
  sentryDsn: '',
};

describe('the browser build', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'ddr-build-'));
  const out = path.join(folder, 'out');
  afterAll(() => rmSync(folder, {recursive: true}));

  function build(mode, settings) {
    const DDR_SETTINGS = path.join(folder, 'settings.json');
    writeFileSync(DDR_SETTINGS, JSON.stringify(settings));
    return spawnSync(
      'node_modules/.bin/vite',
      ['build', `--mode=${mode}`, `--outDir=${out}`],
      {
        env: {...process.env, NODE_ENV: 'production', DDR_SETTINGS},
        encoding: 'utf8',
      },
    );
  }

  const builtCode = () =>
    readdirSync(out, {recursive: true})
      .filter(file => /\.(js|html)$/.test(file))
      .map(file => readFileSync(path.join(out, file), 'utf8'))
      .join('');

  test('a release holds its own project and nothing of the demo', () => {
    expect(build('production', real).status).toBe(0);
    const code = builtCode();
    expect(code.includes('haulage-live')).toBe(true);
    expect(code.includes('/emulators.js')).toBe(false);
    expect(demoTracesIn(code)).toEqual([]);
  });

  test('the demo holds what that check looks for', () => {
    expect(build('demo', blank).status).toBe(0);
    expect(demoTracesIn(builtCode())).toHaveLength(8);
  });

  test('a release without settings is refused', () => {
    const {status, stderr} = build('production', blank);
    expect(status).toBe(1);
    expect(stderr).toContain('needs a Firebase project in app.settings.json');
  });
});

describe('the phone build', () => {
  afterEach(() => {
    globalThis.__DEV__ = true;
  });

  function configOf(kind, settings) {
    jest.resetModules();
    globalThis.__DEV__ = kind === 'debug';
    jest.doMock('../app.settings.json', () => settings);
    return require('@/shared/config/appConfig').appConfig;
  }

  test('a release without settings names them, and does not fall back', () => {
    expect(() => configOf('release', blank)).toThrow(
      'Fill in apiKey, projectId, appId, authDomain',
    );
  });

  test.each(['debug', 'release'])(
    'a %s build with settings uses them',
    kind => {
      expect(configOf(kind, real)).toEqual({
        firebase: real.firebase,
        sentryDsn: null,
        emulators: null,
        demo: false,
      });
    },
  );

  test('a debug build without settings reaches the ports of `npm run demo`', () => {
    const {DEMO_PORT_BASE, portsFrom} = require('../scripts/lib/ports');
    const ports = portsFrom(DEMO_PORT_BASE);
    expect(configOf('debug', blank).emulators).toMatchObject({
      authPort: ports.auth,
      firestorePort: ports.firestore,
      functionsPort: ports.functions,
    });
  });
});
