import {createInstance, type ParseKeys} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {languages, type Language} from '@/domain/records/base';
import {allTexts} from './allTexts';
import {inLanguage, type InOneLanguage} from './defineTexts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: InOneLanguage<typeof allTexts>};
  }
}

export type TextKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    languages.map(language => [
      language,
      {translation: inLanguage(allTexts, language)},
    ]),
  ),
  // Texts are only ever drawn as text, never as markup.
  interpolation: {escapeValue: false},
});

/** For code outside React. Components take `t` from `useTranslation`, which redraws them. */
export const t = i18n.t;

export function currentLanguage(): Language {
  return i18n.language as Language;
}
