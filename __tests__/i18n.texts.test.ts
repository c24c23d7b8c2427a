import {flattenObject} from 'es-toolkit';
import {languages} from '@/domain/records/base';
import {allTexts} from '@/shared/i18n/allTexts';
import {i18n, t} from '@/shared/i18n/i18n';

const wordings = flattenObject(allTexts);
const keys = [
  ...new Set(Object.keys(wordings).map(path => path.replace(/\.\w+$/, ''))),
];

const placeholdersOf = (text = '') =>
  [...new Set(text.match(/{{.*?}}/g))].sort().join();

describe.each(languages)('%s', language => {
  test('has every text', () => {
    expect(keys.filter(key => !wordings[`${key}.${language}`]?.trim())).toEqual(
      [],
    );
  });

  test('uses the same placeholders as the other languages', () => {
    expect(
      keys.filter(key =>
        languages.some(
          other =>
            placeholdersOf(wordings[`${key}.${language}`]) !==
            placeholdersOf(wordings[`${key}.${other}`]),
        ),
      ),
    ).toEqual([]);
  });
});

test('French punctuation never wraps to a line of its own', () => {
  expect(keys.filter(key => / [?:!;»]/.test(wordings[`${key}.fr`]))).toEqual(
    [],
  );
});

test('every plural has both forms', () => {
  const stems = ending =>
    keys
      .filter(key => key.endsWith(ending))
      .map(key => key.slice(0, -ending.length));
  expect(stems('_one')).toEqual(stems('_other'));
});

test.each([
  ['en', 1, '1 change has not been sent'],
  ['nl', 2, '2 wijzigingen zijn nog niet verzonden'],
  ['fr', 0, '0 modification n’a pas été envoyée'],
])('%s counts %d its own way', async (language, count, text) => {
  await i18n.changeLanguage(language);
  expect(t('preferences.pending.title', {count})).toBe(text);
});

test.each(['<b>A&B</b>', '$t(common.save)', '{{code}}', '$& $1 $$'])(
  'a user’s %s stays as typed inside a text',
  async code => {
    await i18n.changeLanguage('en');
    expect(t('entry.demo.code', {code})).toBe(
      `This is the demo. Its code is ${code}.`,
    );
  },
);
