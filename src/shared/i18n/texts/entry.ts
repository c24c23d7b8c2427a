import {defineTexts} from '../defineTexts';

export const entry = defineTexts({
  appName: {
    en: 'Driver Daily Report',
    nl: 'Driver Daily Report',
    fr: 'Driver Daily Report',
  },
  tagline: {
    en: 'Your day sheet, without the paper',
    nl: 'Je dagrapport, zonder papier',
    fr: 'Votre feuille de route, sans papier',
  },
  companyCode: {
    en: 'Company code',
    nl: 'Bedrijfscode',
    fr: 'Code de l’entreprise',
  },
  companyCodeHint: {
    en: 'Your employer gives you this code.',
    nl: 'Deze code krijg je van je werkgever.',
    fr: 'Votre employeur vous fournit ce code.',
  },
  proceed: {en: 'Continue', nl: 'Doorgaan', fr: 'Continuer'},
  signIn: {en: 'Sign in', nl: 'Aanmelden', fr: 'Se connecter'},
  signInHint: {
    en: 'Use the account from your employer',
    nl: 'Gebruik het account van je werkgever',
    fr: 'Utilisez le compte fourni par votre employeur',
  },
  email: {en: 'Email', nl: 'E-mailadres', fr: 'Adresse e-mail'},
  password: {en: 'Password', nl: 'Wachtwoord', fr: 'Mot de passe'},
  passwordHint: {
    en: 'Forgot it? The office can set a new one.',
    nl: 'Vergeten? Het kantoor stelt een nieuw in.',
    fr: 'Oublié ? Le bureau peut en définir un nouveau.',
  },
  changeCompany: {
    en: 'Use another company code',
    nl: 'Andere bedrijfscode gebruiken',
    fr: 'Changer de code d’entreprise',
  },
  expired: {
    en: 'Sign in again to carry on. Your unsent changes are kept.',
    nl: 'Meld je opnieuw aan om verder te gaan. Je niet-verzonden wijzigingen blijven bewaard.',
    fr: 'Reconnectez-vous pour continuer. Vos modifications non envoyées sont conservées.',
  },
  demo: {
    code: {
      en: 'This is the demo. Its code is {{code}}.',
      nl: 'Dit is de demo. De code is {{code}}.',
      fr: 'Ceci est la démo. Son code est {{code}}.',
    },
    accounts: {
      en: 'Fill in a demo account',
      nl: 'Een demoaccount invullen',
      fr: 'Utiliser un compte de démo',
    },
  },
  errors: {
    badCode: {
      en: 'A company code has 4 to 12 letters or digits',
      nl: 'Een bedrijfscode heeft 4 tot 12 letters of cijfers',
      fr: 'Un code d’entreprise compte 4 à 12 lettres ou chiffres',
    },
    companyNotFound: {
      en: 'Company not found',
      nl: 'Bedrijf niet gevonden',
      fr: 'Entreprise introuvable',
    },
    badEmail: {
      en: 'Enter your full email address',
      nl: 'Vul je volledige e-mailadres in',
      fr: 'Saisissez votre adresse e-mail complète',
    },
    noPassword: {
      en: 'Enter your password',
      nl: 'Vul je wachtwoord in',
      fr: 'Saisissez votre mot de passe',
    },
    wrongCredentials: {
      en: 'Wrong email or password',
      nl: 'E-mailadres of wachtwoord klopt niet',
      fr: 'Adresse e-mail ou mot de passe incorrect',
    },
    otherCompany: {
      en: 'This account does not belong to this company',
      nl: 'Dit account hoort niet bij dit bedrijf',
      fr: 'Ce compte n’appartient pas à cette entreprise',
    },
    accountDisabled: {
      en: 'This account is deactivated. Ask the office.',
      nl: 'Dit account is gedeactiveerd. Vraag het na bij het kantoor.',
      fr: 'Ce compte est désactivé. Contactez le bureau.',
    },
    tooManyAttempts: {
      en: 'Too many attempts. Wait a few minutes and try again.',
      nl: 'Te veel pogingen. Wacht enkele minuten en probeer opnieuw.',
      fr: 'Trop de tentatives. Réessayez dans quelques minutes.',
    },
    storageFailed: {
      en: 'Can’t open this device’s storage. Free some space and try again.',
      nl: 'De opslag van dit toestel gaat niet open. Maak ruimte vrij en probeer opnieuw.',
      fr: 'Le stockage de cet appareil est inaccessible. Libérez de l’espace et réessayez.',
    },
    unreachable: {
      en: "Can't reach the server, try again",
      nl: 'De server is niet bereikbaar, probeer opnieuw',
      fr: 'Serveur injoignable, réessayez',
    },
  },
});
