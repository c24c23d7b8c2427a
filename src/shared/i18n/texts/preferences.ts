import {defineTexts} from '../defineTexts';

export const preferences = defineTexts({
  language: {en: 'Language', nl: 'Taal', fr: 'Langue'},
  theme: {en: 'Theme', nl: 'Thema', fr: 'Thème'},
  themes: {
    light: {en: 'Light', nl: 'Licht', fr: 'Clair'},
    dark: {en: 'Dark', nl: 'Donker', fr: 'Sombre'},
    system: {en: 'System', nl: 'Systeem', fr: 'Système'},
  },
  account: {en: 'Account', nl: 'Account', fr: 'Compte'},
  signOut: {en: 'Sign out', nl: 'Afmelden', fr: 'Se déconnecter'},
  stay: {en: 'Stay signed in', nl: 'Aangemeld blijven', fr: 'Rester connecté'},
  pending: {
    title_one: {
      en: '{{count}} change has not been sent',
      nl: '{{count}} wijziging is nog niet verzonden',
      fr: '{{count}} modification n’a pas été envoyée',
    },
    title_other: {
      en: '{{count}} changes have not been sent',
      nl: '{{count}} wijzigingen zijn nog niet verzonden',
      fr: '{{count}} modifications n’ont pas été envoyées',
    },
    message: {
      en: 'If you sign out now, what is unsent is lost for good. Stay signed in until the office has everything.',
      nl: 'Als je nu afmeldt, gaat wat niet verzonden is voorgoed verloren. Blijf aangemeld tot het kantoor alles heeft.',
      fr: 'Si vous vous déconnectez maintenant, ce qui n’est pas envoyé sera définitivement perdu. Restez connecté jusqu’à ce que le bureau ait tout reçu.',
    },
    confirm: {
      en: 'Discard and sign out',
      nl: 'Weggooien en afmelden',
      fr: 'Supprimer et se déconnecter',
    },
  },
  offline: {
    title: {
      en: 'Sign out while offline?',
      nl: 'Afmelden zonder verbinding?',
      fr: 'Se déconnecter hors ligne ?',
    },
    message: {
      en: 'You need a connection to sign in again. Until then you cannot record anything.',
      nl: 'Om opnieuw aan te melden heb je verbinding nodig. Tot dan kun je niets vastleggen.',
      fr: 'Il faut une connexion pour vous reconnecter. D’ici là, vous ne pourrez rien enregistrer.',
    },
  },
});
