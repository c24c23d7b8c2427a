import {defineTexts} from '../defineTexts';

export const today = defineTexts({
  groups: {
    working: {en: 'At work', nl: 'Aan het werk', fr: 'En service'},
    waiting: {en: 'Still to start', nl: 'Nog te starten', fr: 'À démarrer'},
    finished: {en: 'Finished', nl: 'Klaar', fr: 'Terminé'},
  },
  since: {en: 'since {{time}}', nl: 'sinds {{time}}', fr: 'depuis {{time}}'},
  updated: {
    en: 'Updated {{time}}',
    nl: 'Bijgewerkt {{time}}',
    fr: 'Mis à jour {{time}}',
  },
  startedOn: {
    en: 'Started {{time}}',
    nl: 'Gestart {{time}}',
    fr: 'Début {{time}}',
  },
  missing: {
    en: 'Missing: {{items}}',
    nl: 'Ontbreekt: {{items}}',
    fr: 'Manque : {{items}}',
  },
  fields: {
    place: {en: 'place', nl: 'plaats', fr: 'lieu'},
    odometer: {en: 'odometer', nl: 'kilometerstand', fr: 'kilométrage'},
    consignmentNo: {
      en: 'consignment note',
      nl: 'vrachtbrief',
      fr: 'lettre de voiture',
    },
    count: {
      en: 'pallets or roll containers',
      nl: 'pallets of rolcontainers',
      fr: 'palettes ou rolls',
    },
    litres: {en: 'litres', nl: 'liters', fr: 'litres'},
  },
  message: {
    en: 'Message {{name}}',
    nl: 'Bericht aan {{name}}',
    fr: 'Écrire à {{name}}',
  },
  findDriver: {
    en: 'Find a driver',
    nl: 'Chauffeur zoeken',
    fr: 'Chercher un chauffeur',
  },
  noDrivers: {
    en: 'There are no drivers yet. An admin adds them under Users.',
    nl: 'Er zijn nog geen chauffeurs. Een beheerder voegt ze toe bij Gebruikers.',
    fr: 'Il n’y a pas encore de chauffeurs. Un administrateur les ajoute dans Utilisateurs.',
  },
  notDriving: {
    en: 'No longer an active driver',
    nl: 'Geen actieve chauffeur meer',
    fr: 'N’est plus un chauffeur actif',
  },
  setup: {
    title: {
      en: 'Get ready for the first day',
      nl: 'Klaar voor de eerste dag',
      fr: 'Préparez la première journée',
    },
    intro: {
      en: 'Two steps are enough. Trailers, customers and your colour are under {{menu}}.',
      nl: 'Twee stappen volstaan. Opleggers, klanten en je huiskleur vind je bij {{menu}}.',
      fr: 'Deux étapes suffisent. Les remorques, les clients et votre couleur sont dans {{menu}}.',
    },
    done: {en: 'Done', nl: 'Klaar', fr: 'Fait'},
    vehicles: {
      action: {
        en: 'Add a vehicle',
        nl: 'Voertuig toevoegen',
        fr: 'Ajouter un véhicule',
      },
      why: {
        en: 'Drivers pick one to start their day.',
        nl: 'Chauffeurs kiezen er een om hun dag te starten.',
        fr: 'Les chauffeurs en choisissent un pour commencer leur journée.',
      },
    },
    users: {
      action: {
        en: 'Add a driver',
        nl: 'Chauffeur toevoegen',
        fr: 'Ajouter un chauffeur',
      },
      why: {
        en: 'They sign in with company code {{code}}.',
        nl: 'Die meldt zich aan met bedrijfscode {{code}}.',
        fr: 'Il se connecte avec le code d’entreprise {{code}}.',
      },
    },
  },
  stale: {
    en: 'No connection. This may be out of date or incomplete.',
    nl: 'Geen verbinding. Dit kan verouderd of onvolledig zijn.',
    fr: 'Pas de connexion. Ces données peuvent être anciennes ou incomplètes.',
  },
});
