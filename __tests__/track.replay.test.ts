import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {parseTrace} from '../scripts/replay/parseTrace';
import {Drive} from './support/drive';

const HEADER = 'at,lat,lng,accuracyM';
const ROW = '2027-03-01T08:00:00Z,51.05,3.72,5';
const AT = Date.parse('2027-03-01T08:00:00Z');
const read = (text: string) => parseTrace(Buffer.from(text));

test.each([
  ['a blank accuracy', `${HEADER}\n2027-03-01T08:00:00Z,51.05,3.72,`],
  ['a BOM and mixed line ends', `\ufeff${HEADER}\r\n\n${ROW}\n,,,\r\n`],
  ['a title above the header', `Monday's trip\n\n${HEADER}\n${ROW}`],
  [
    'semicolons and decimal commas',
    'at;lat;lng;accuracyM\n2027-03-01 09:00:00+01:00;51,05;3,72;5,0',
  ],
  [
    'other columns, order and case',
    'Lng\tLAT\tspeed\taccuracy_m\tat\n3.72\t51.05\t80\t5\t2027-03-01 08:00:00',
  ],
  ['epoch seconds', `${HEADER}\n${AT / 1000}, 51.05 ,3.72,5`],
  ['epoch milliseconds', `${HEADER}\n${AT},51.05,3.72,5`],
])('reads %s', (_, text) => {
  expect(read(text)).toEqual([{at: AT, lat: 51.05, lng: 3.72, accuracyM: 5}]);
});

test.each([
  ['01/03/2027 08:00,51.05,3.72,5', 'Line 3: at is "01/03/2027 08:00"'],
  ['2027-03-01T08:00:05Z,,3.72,5', 'Line 3: lat is ""'],
  ['2027-03-01T08:00:05Z,51.05,372,5', 'Line 3: lng is "372"'],
  ['2027-03-01T08:00:05Z,51,05,3,72,5', 'Line 3: more values than columns'],
])('refuses %s', (row, message) => {
  expect(() => read(`${HEADER}\n${ROW}\n${row}`)).toThrow(message);
});

describe('the command', () => {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  afterAll(() => rmSync(folder, {recursive: true}));

  function replay(lines: string[]) {
    const file = join(folder, 'trip.csv');
    writeFileSync(file, lines.join('\n'));
    return spawnSync(
      process.execPath,
      ['--import=tsx', 'scripts/replay.ts', file],
      {encoding: 'utf8'},
    );
  }

  test('prints the distance and the points kept', () => {
    const {fixes} = new Drive(AT).fix().drive(3000).stand(60);
    const {stdout} = replay([
      HEADER,
      ...fixes.map(({at, lat, lng}) => `${at},${lat},${lng},`),
    ]);
    expect(JSON.parse(stdout)).toEqual({
      gpsKm: expect.closeTo(3),
      pointsKept: 31,
    });
  });

  test('fails with one line on a file without a header', () => {
    expect(replay([ROW])).toMatchObject({
      status: 1,
      stderr: `No header line with the columns ${HEADER}.\n`,
    });
  });
});
