import {execFileSync} from 'node:child_process';
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {functions} from '../firebase.json';
import {noMetadataServer} from '../scripts/lib/emulatorAccess';
import {stackPorts} from '../scripts/lib/ports';
import {callKinds} from '@/domain/changes/change';

const folder = mkdtempSync(path.join(tmpdir(), 'ddr-functions-'));
afterAll(() => rmSync(folder, {recursive: true}));

test('the built functions install and load with nothing of the repository beside them', () => {
  execFileSync('npm', ['run', 'build:functions']);
  cpSync(functions.source, folder, {recursive: true});
  execFileSync(
    'npm',
    [
      'install',
      '--prefer-offline',
      '--no-audit',
      '--no-fund',
      '--loglevel=error',
    ],
    {cwd: folder},
  );

  const endpoints = JSON.parse(
    execFileSync(
      process.execPath,
      [
        '--print',
        'JSON.stringify(Object.entries(require("./")).map(([name, f]) => ({name, ...f.__endpoint})))',
      ],
      {
        cwd: folder,
        env: {...noMetadataServer(stackPorts()), GCLOUD_PROJECT: 'demo-alone'},
      },
    ),
  );
  const named = kind =>
    endpoints.filter(each => each[kind]).map(({name}) => name);
  expect(named('callableTrigger').sort()).toEqual(
    [...callKinds, 'lookUpCompany'].sort(),
  );
  expect(named('eventTrigger')).toEqual(
    expect.arrayContaining(['onMessageSent', 'onSheetSubmitted']),
  );
  expect(new Set(endpoints.flatMap(({region}) => region))).toEqual(
    new Set(['europe-west1']),
  );
}, 600_000);
