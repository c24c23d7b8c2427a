import fc from 'fast-check';
import {countFix, stretchesOf, type Counter} from '@/domain/track/counter';
import {legKm, totalsBetween} from '@/domain/track/distance';
import {Drive} from './support/drive';

const START = Date.parse('2027-03-01T06:00+01:00');
const HOUR_S = 3600;
const minute = (n: number) => START + n * 60_000;
const fromYard = () => new Drive(START).fix();
const totalsOf = (drive: Drive) =>
  totalsBetween(stretchesOf(drive.fixes), START, drive.at);

describe('counting', () => {
  test('parked 2 hours with fixes hopping 15 m at 25 m accuracy, then 2 km at 3 km/h', () => {
    const drive = new Drive(START).stand(2 * HOUR_S, {hopM: 15, accuracyM: 25});
    expect(totalsOf(drive)).toEqual({gpsKm: 0, gpsCoverage: 'full'});
    drive.drive(2000, {kmh: 3, accuracyM: 25});
    expect(totalsOf(drive).gpsKm).toBeGreaterThan(1.94);
    expect(totalsOf(drive).gpsKm).toBeLessThan(2.01);
  });

  test.each([
    ['while driving', (drive: Drive) => drive],
    ['after an hour parked', (drive: Drive) => drive.stand(HOUR_S)],
    [
      'after an hour parked without fixes',
      (drive: Drive) => drive.unseen(HOUR_S),
    ],
    [
      'after an hour of vague fixes',
      (drive: Drive) => drive.stand(HOUR_S, {accuracyM: 80}),
    ],
  ])('one fix 40 km off %s adds nothing', (_, before) => {
    const drive = before(fromYard().drive(1000))
      .stray(40_000)
      .stand(5)
      .drive(1000);
    expect(totalsOf(drive)).toEqual({
      gpsKm: expect.closeTo(2),
      gpsCoverage: 'full',
    });
  });

  test('counting recovers within a minute of a first fix 40 km off', () => {
    const drive = new Drive(START).fix({offM: 40_000}).drive(1200);
    expect(totalsOf(drive).gpsKm).toBeCloseTo(1.1);
  });

  test.each([
    [129, 12.9],
    [131, 0],
  ])('six minutes at %i km/h count %d km', (kmh, km) => {
    expect(totalsOf(fromYard().drive(kmh * 100, {kmh})).gpsKm).toBeCloseTo(
      km,
      1,
    );
  });

  test.each([
    [50, 2.4],
    [51, 0],
    [-1, 0],
  ])('fixes with an accuracy of %i m count %d km', (accuracyM, km) => {
    expect(
      totalsOf(fromYard().drive(2400, {kmh: 86.4, accuracyM})).gpsKm,
    ).toBeCloseTo(km);
  });

  test('a fix every second is thinned to one every five', () => {
    const [stretch] = stretchesOf(fromYard().drive(1000, {everyS: 1}).fixes);
    expect(stretch?.points).toHaveLength(11);
  });

  test('repeated and late fixes, and one from the future, change nothing', () => {
    const drive = fromYard().drive(2000);
    const expected = totalsOf(drive);
    const future = {...drive.fixes[9]!, at: minute(600)};
    drive.fixes.splice(10, 0, ...drive.fixes.slice(3, 10), future);
    expect(totalsOf(drive)).toEqual(expected);
  });

  test('what a fix works on does not grow with the day', () => {
    let counter: Counter | null = null;
    const sizes = fromYard()
      .drive(14 * 72_000)
      .fixes.map(fix => {
        counter = countFix(counter, fix).counter;
        return JSON.stringify(counter).length;
      });
    expect(Math.max(...sizes)).toBeLessThan(
      1.2 * Math.max(...sizes.slice(0, 720)),
    );
  });
});

describe('coverage', () => {
  test('no fixes for 40 minutes in mid-drive: incomplete, and no estimate across the gap', () => {
    const drive = fromYard()
      .drive(12_000)
      .unseen(2400, 48_000)
      .fix()
      .drive(12_000);
    const stretches = stretchesOf(drive.fixes);
    expect(totalsOf(drive)).toEqual({
      gpsKm: expect.closeTo(72, 0),
      gpsCoverage: 'partial',
    });
    expect(legKm(stretches, START, minute(60))).toBeNull();
    expect(legKm(stretches, START, minute(10))).toBeCloseTo(12, 1);
    expect(legKm(stretches, minute(55), minute(60))).toBeCloseTo(6, 1);
  });

  test('a tunnel of 90 seconds is bridged', () => {
    const drive = fromYard().drive(1000).unseen(90, 1800).drive(1200);
    expect(totalsOf(drive)).toEqual({
      gpsKm: expect.closeTo(4, 1),
      gpsCoverage: 'full',
    });
  });

  test('a day that ends under a roof is complete', () => {
    const drive = fromYard().drive(1000).stand(1200, {accuracyM: 90});
    expect(totalsOf(drive).gpsCoverage).toBe('full');
  });

  test('a round trip seen only by vague fixes is a gap', () => {
    const vague = {accuracyM: 300};
    const drive = fromYard().drive(5000, vague).drive(-5000, vague).stand(60);
    expect(totalsOf(drive)).toEqual({gpsKm: 0, gpsCoverage: 'partial'});
  });

  test('tracking that began late, ended early or never ran', () => {
    expect(totalsOf(new Drive(minute(10)).drive(1000)).gpsCoverage).toBe(
      'partial',
    );
    expect(totalsOf(fromYard().drive(1000).unseen(600)).gpsCoverage).toBe(
      'partial',
    );
    expect(totalsOf(new Drive(START))).toEqual({gpsKm: 0, gpsCoverage: 'none'});
  });
});

describe('two phones on one day', () => {
  test('what both tracked counts once', () => {
    const first = fromYard().drive(36_000);
    const second = new Drive(START).unseen(1002, 20_040).fix().drive(51_960);
    const stretches = [second, first].flatMap(({fixes}) => stretchesOf(fixes));
    expect(totalsBetween(stretches, START, second.at)).toEqual({
      gpsKm: expect.closeTo(72, 0),
      gpsCoverage: 'full',
    });
  });

  test('a chunk that was stored twice counts once', () => {
    const drive = fromYard().drive(36_000);
    const stretches = stretchesOf(drive.fixes);
    expect(
      totalsBetween([...stretches, ...stretches], START, drive.at),
    ).toEqual(totalsOf(drive));
  });
});

test('any drive gives chunks that the rules accept, and never more than was driven', () => {
  const moves: ((drive: Drive, n: number) => Drive)[] = [
    (drive, n) => drive.drive(n * 100),
    (drive, n) => drive.stand(n * 20, {hopM: 9}),
    (drive, n) => drive.stand(n * 5, {accuracyM: 99}),
    (drive, n) => drive.unseen(n * 10, n * 100).fix(),
    drive => drive.stray(40_000).stand(5),
  ];
  const move = fc.tuple(
    fc.constantFrom(...moves),
    fc.integer({min: 1, max: 120}),
  );
  fc.assert(
    fc.property(fc.array(move), script => {
      const drive = script.reduce(
        (sofar, [act, n]) => act(sofar, n),
        fromYard(),
      );
      for (const {fromAt, toAt, points} of stretchesOf(drive.fixes)) {
        expect(fromAt).toBeLessThanOrEqual(toAt);
        expect(points.length).toBeLessThanOrEqual(200);
        expect(points.every(({at}) => at >= fromAt && at <= toAt)).toBe(true);
      }
      expect(totalsOf(drive).gpsKm).toBeLessThanOrEqual(
        drive.metres * 0.001002 + 0.02,
      );
    }),
    {seed: 6, numRuns: 200},
  );
});
