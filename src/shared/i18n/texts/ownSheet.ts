import {defineTexts} from '../defineTexts';

export const ownSheet = defineTexts({
  notStarted: {
    en: 'Start your day, and your day sheet fills in as you go.',
    nl: 'Start je dag, dan vult je dagrapport zich vanzelf.',
    fr: 'Commencez votre journée : votre feuille de route se remplira au fur et à mesure.',
  },
  forgot: {en: 'Forgot something?', nl: 'Iets vergeten?', fr: 'Un oubli ?'},
  startOdometer: {
    en: 'Start odometer',
    nl: 'Beginstand',
    fr: 'Kilométrage initial',
  },
  endOdometer: {en: 'End odometer', nl: 'Eindstand', fr: 'Kilométrage final'},
  checkField: {
    en: 'Not saved. Check the marked field.',
    nl: 'Niet opgeslagen. Kijk het gemarkeerde veld na.',
    fr: 'Non enregistré. Vérifiez le champ signalé.',
  },
  close: {
    action: {
      en: 'Close and submit',
      nl: 'Afsluiten en indienen',
      fr: 'Clôturer et soumettre',
    },
    again: {
      en: 'Submit again',
      nl: 'Opnieuw indienen',
      fr: 'Soumettre à nouveau',
    },
    question: {
      en: 'Submit this day sheet?',
      nl: 'Dit dagrapport indienen?',
      fr: 'Soumettre cette feuille de route ?',
    },
    summary: {
      en: 'From {{from}} to {{to}}: a shift of {{duration}} and {{km}}.',
      nl: 'Van {{from}} tot {{to}}: een dienst van {{duration}} en {{km}}.',
      fr: 'De {{from}} à {{to}} : un service de {{duration}} et {{km}}.',
    },
    ends: {
      en: 'This also ends “{{activity}}”, running since {{time}}.',
      nl: 'Dit beëindigt ook ‘{{activity}}’, bezig sinds {{time}}.',
      fr: 'Cela termine aussi « {{activity}} », en cours depuis {{time}}.',
    },
    locks: {
      en: 'After this you can only change it if the office sends it back.',
      nl: 'Daarna kun je het alleen nog wijzigen als het kantoor het terugstuurt.',
      fr: 'Vous ne pourrez ensuite la modifier que si le bureau vous la renvoie.',
    },
    confirm: {en: 'Submit', nl: 'Indienen', fr: 'Soumettre'},
    whenEnded: {
      en: 'When did your day of {{date}} end?',
      nl: 'Wanneer eindigde je dag van {{date}}?',
      fr: 'Quand a fini votre journée du {{date}} ?',
    },
    lastEntry: {
      en: 'Last entry: {{time}}',
      nl: 'Laatste registratie: {{time}}',
      fr: 'Dernière saisie : {{time}}',
    },
    noDeparture: {
      en: '{{name}} has an arrival ({{time}}), but no departure yet.',
      nl: '{{name}} heeft een aankomst ({{time}}), maar nog geen vertrek.',
      fr: '{{name}} a une arrivée ({{time}}), mais pas encore de départ.',
    },
    departNow: {en: 'Depart now', nl: 'Nu vertrekken', fr: 'Partir maintenant'},
    enterDeparture: {
      en: 'Enter the departure time',
      nl: 'Vertrektijd invullen',
      fr: 'Saisir l’heure de départ',
    },
  },
  delivery: {
    delivered: {
      en: 'The office has this sheet.',
      nl: 'Het kantoor heeft dit dagrapport.',
      fr: 'Le bureau a reçu cette feuille.',
    },
    waiting: {
      en: 'Saved on this phone. It goes to the office as soon as there is a connection.',
      nl: 'Opgeslagen op deze telefoon. Het gaat naar het kantoor zodra er verbinding is.',
      fr: 'Enregistrée sur ce téléphone. Elle partira au bureau dès qu’il y aura une connexion.',
    },
    attention: {
      en: 'A change to this sheet was refused, so the office does not have all of it.',
      nl: 'Een wijziging in dit dagrapport is geweigerd, dus het kantoor heeft niet alles.',
      fr: 'Une modification de cette feuille a été refusée : le bureau n’a pas tout reçu.',
    },
    seeWhy: {en: 'See why', nl: 'Bekijk waarom', fr: 'Voir pourquoi'},
  },
  past: {
    unsent: {
      en: 'Not sent yet',
      nl: 'Nog niet verzonden',
      fr: 'Pas encore envoyée',
    },
    none: {
      en: 'Your sheets appear here once you submit them.',
      nl: 'Je dagrapporten verschijnen hier zodra je ze indient.',
      fr: 'Vos feuilles de route s’affichent ici une fois soumises.',
    },
    offline: {
      en: 'Sheets that are not on this phone appear once there is a connection.',
      nl: 'Dagrapporten die niet op deze telefoon staan, verschijnen zodra er verbinding is.',
      fr: 'Les feuilles absentes de ce téléphone s’afficheront au retour de la connexion.',
    },
    older: {
      en: 'Show older sheets',
      nl: 'Oudere dagrapporten tonen',
      fr: 'Afficher les feuilles plus anciennes',
    },
  },
});
