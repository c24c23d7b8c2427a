import {
  formatDate,
  formatDay,
  formatDuration,
  formatNumber,
  formatTimeOn,
} from '@/shared/i18n/format';
import {i18n} from '@/shared/i18n/i18n';

beforeEach(() => {
  // The night on which the clocks go forward lies just behind.
  jest.useFakeTimers({now: new Date('2027-03-29T00:10:00+02:00')});
  return i18n.changeLanguage('en');
});

test.each([
  [-5000, '0:00'],
  [59_999, '0:00'],
  [90 * 60_000, '1:30'],
  [25 * 3_600_000, '25:00'],
])('%d ms reads %s', (ms, text) => {
  expect(formatDuration(ms)).toBe(text);
});

test.each([
  ['en', '412.5', 'Mon 4 Jan'],
  ['nl', '412,5', 'ma. 4 jan'],
  ['fr', '412,5', 'lun. 4 janv.'],
])(
  '%s writes numbers and dates its own way',
  async (language, litres, date) => {
    await i18n.changeLanguage(language);
    expect(formatNumber(412.5)).toBe(litres);
    expect(formatDate('2027-01-04')).toBe(date);
  },
);

test('days are named across a clock change', () => {
  expect(
    ['2026-12-31', '2027-03-27', '2027-03-28', '2027-03-29', '2027-03-30'].map(
      formatDay,
    ),
  ).toEqual([
    'Thu 31 Dec 2026',
    'Sat 27 Mar',
    'Yesterday',
    'Today',
    'Tomorrow',
  ]);
});

test('a time past midnight shows its date', () => {
  expect(formatTimeOn(Date.now(), '2027-03-29')).toBe('00:10');
  expect(formatTimeOn(Date.now(), '2027-03-28')).toBe('Mon 29 Mar 00:10');
});
