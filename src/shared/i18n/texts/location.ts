import {defineTexts} from '../defineTexts';

export const location = defineTexts({
  explain: {
    title: {
      en: 'Location is off. Allow it during your workday?',
      nl: 'Locatie staat uit. Toestaan tijdens je werkdag?',
      fr: 'Localisation désactivée. L’autoriser pendant la journée ?',
    },
    message: {
      en: 'The app then counts kilometres and suggests stops, also when it is not on screen. Your employer gets the route. Nothing is recorded once you submit.',
      nl: 'De app telt dan kilometers en stelt stops voor, ook als ze niet in beeld is. Je werkgever krijgt de route. Na het indienen wordt niets vastgelegd.',
      fr: 'L’appli compte alors les kilomètres et propose les arrêts, même en arrière-plan. Votre employeur reçoit le trajet. Rien n’est enregistré après l’envoi.',
    },
    action: {en: 'Continue', nl: 'Doorgaan', fr: 'Continuer'},
  },
  problem: {
    refused: {
      en: 'Location is off',
      nl: 'Locatie staat uit',
      fr: 'Localisation désactivée',
    },
    switchedOff: {
      en: 'Location is off on this phone',
      nl: 'Locatie staat uit op deze telefoon',
      fr: 'Localisation désactivée sur ce téléphone',
    },
    approximate: {
      en: 'Precise location is off',
      nl: 'Exacte locatie staat uit',
      fr: 'Position exacte désactivée',
    },
    whileInUse: {
      en: 'Location is not set to “Always”',
      nl: 'Locatie staat niet op ‘Altijd’',
      fr: 'La localisation n’est pas sur « Toujours »',
    },
  },
  manual: {
    en: 'Tap each arrival and departure yourself. No GPS kilometres are counted.',
    nl: 'Tik elke aankomst en elk vertrek zelf aan. Er worden geen gps-kilometers geteld.',
    fr: 'Indiquez vous-même chaque arrivée et départ. Aucun kilomètre GPS n’est compté.',
  },
  inBrowser: {
    en: 'You can allow it in the browser’s site settings.',
    nl: 'Je kunt locatie toestaan in de site-instellingen van de browser.',
    fr: 'Vous pouvez l’autoriser dans les paramètres du site du navigateur.',
  },
  openSettings: {
    en: 'Open settings',
    nl: 'Instellingen openen',
    fr: 'Ouvrir les réglages',
  },
  battery: {
    en: 'Battery saving can stop the kilometre count. Set this app to “Not optimised”.',
    nl: 'Batterijbesparing kan de kilometertelling stoppen. Zet deze app op ‘Niet geoptimaliseerd’.',
    fr: 'L’économie de batterie peut arrêter le comptage des kilomètres. Réglez cette appli sur « Non optimisée ».',
  },
  arrival: {
    question: {
      en: 'Arrived at {{place}} at {{time}}?',
      nl: 'Om {{time}} aangekomen bij {{place}}?',
      fr: 'Arrivée à {{time}} : {{place}} ?',
    },
  },
  departure: {
    question: {
      en: 'Left {{place}} at {{time}}?',
      nl: 'Om {{time}} vertrokken bij {{place}}?',
      fr: 'Départ à {{time}} : {{place}} ?',
    },
  },
  confirm: {en: 'Confirm', nl: 'Bevestigen', fr: 'Confirmer'},
  dismiss: {en: 'No', nl: 'Nee', fr: 'Non'},
  notice: {
    body: {
      en: 'Open the app to confirm. The time is kept until then.',
      nl: 'Open de app om te bevestigen. Het tijdstip blijft bewaard.',
      fr: 'Ouvrez l’appli pour confirmer. L’heure est conservée.',
    },
    channel: {
      en: 'Arrivals and departures',
      nl: 'Aankomst en vertrek',
      fr: 'Arrivées et départs',
    },
  },
  service: {
    title: {en: 'Workday open', nl: 'Werkdag open', fr: 'Journée en cours'},
    body: {
      en: 'Location is recorded until you submit your day sheet.',
      nl: 'Je locatie wordt vastgelegd tot je je dagrapport indient.',
      fr: 'La position est enregistrée jusqu’à l’envoi de la feuille de route.',
    },
    channel: {
      en: 'Location during the workday',
      nl: 'Locatie tijdens de werkdag',
      fr: 'Localisation pendant la journée',
    },
  },
  demo: {
    driveTo: {
      en: 'Demo: drive to the next customer',
      nl: 'Demo: naar de volgende klant rijden',
      fr: 'Démo : aller chez le client suivant',
    },
    driveOff: {
      en: 'Demo: drive off',
      nl: 'Demo: wegrijden',
      fr: 'Démo : repartir',
    },
    progress: {
      en: 'Made-up drive, {{metres}} m from the customer…',
      nl: 'Verzonnen rit, {{metres}} m van de klant…',
      fr: 'Trajet fictif, à {{metres}} m du client…',
    },
  },
});
