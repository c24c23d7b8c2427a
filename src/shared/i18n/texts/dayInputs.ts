import {defineTexts} from '../defineTexts';

export const dayInputs = defineTexts({
  vehicle: {en: 'Truck', nl: 'Trekker', fr: 'Tracteur'},
  trailer: {en: 'Trailer', nl: 'Oplegger', fr: 'Remorque'},
  noTrailer: {en: 'No trailer', nl: 'Geen', fr: 'Aucune'},
  newVehicle: {en: 'New truck', nl: 'Nieuwe trekker', fr: 'Nouveau tracteur'},
  newTrailer: {
    en: 'New trailer',
    nl: 'Nieuwe oplegger',
    fr: 'Nouvelle remorque',
  },
  inUse: {
    en: 'Until now: {{plate}}',
    nl: 'Tot nu toe: {{plate}}',
    fr: 'Jusqu’ici : {{plate}}',
  },
  litres: {en: 'Litres', nl: 'Liters', fr: 'Litres'},
  km: {en: '{{km}} km', nl: '{{km}} km', fr: '{{km}} km'},
  enter: {en: 'Enter', nl: 'Invullen', fr: 'Saisir'},
  keypad: {
    clear: {en: 'Clear', nl: 'Wissen', fr: 'Effacer'},
    backspace: {
      en: 'Delete the last digit',
      nl: 'Laatste cijfer wissen',
      fr: 'Effacer le dernier chiffre',
    },
  },
  odometer: {
    label: {en: 'Odometer', nl: 'Kilometerstand', fr: 'Kilométrage'},
    oldTruck: {
      en: 'Old truck’s last reading',
      nl: 'Eindstand van de oude trekker',
      fr: 'Kilométrage final de l’ancien tracteur',
    },
    newTruck: {
      en: 'New truck’s first reading',
      nl: 'Beginstand van de nieuwe trekker',
      fr: 'Kilométrage initial du nouveau tracteur',
    },
    previous: {
      en: 'Previous reading: {{km}} km',
      nl: 'Vorige stand: {{km}} km',
      fr: 'Relevé précédent : {{km}} km',
    },
    between: {
      en: 'Between {{from}} and {{to}} km',
      nl: 'Tussen {{from}} en {{to}} km',
      fr: 'Entre {{from}} et {{to}} km',
    },
    report: {
      en: 'Report it as wrong',
      nl: 'Meld als fout',
      fr: 'Signaler l’erreur',
    },
    isRight: {
      en: 'Is {{km}} km right?',
      nl: 'Klopt {{km}} km?',
      fr: '{{km}} km, est-ce exact ?',
    },
    differsFromGps: {
      en: 'That is {{legKm}} km since the previous reading. GPS counted {{gpsKm}} km.',
      nl: 'Dat is {{legKm}} km sinds de vorige stand. De gps telde {{gpsKm}} km.',
      fr: 'Cela fait {{legKm}} km depuis le relevé précédent. Le GPS a compté {{gpsKm}} km.',
    },
    tooFast: {
      en: 'That is {{legKm}} km in {{duration}}, faster than a truck drives.',
      nl: 'Dat is {{legKm}} km in {{duration}}, sneller dan een vrachtwagen rijdt.',
      fr: 'Cela fait {{legKm}} km en {{duration}}, plus vite que ne roule un camion.',
    },
    farAboveLast: {
      en: 'That is {{legKm}} km above this truck’s last reading.',
      nl: 'Dat is {{legKm}} km boven de laatste stand van deze trekker.',
      fr: 'Cela fait {{legKm}} km de plus que le dernier relevé de ce tracteur.',
    },
    confirm: {
      en: 'Yes, it is right',
      nl: 'Ja, dat klopt',
      fr: 'Oui, c’est exact',
    },
    correct: {en: 'Correct it', nl: 'Verbeteren', fr: 'Corriger'},
  },
  stop: {
    company: {en: 'Company', nl: 'Bedrijf', fr: 'Société'},
    odometer: {en: 'Odometer', nl: 'Km-stand', fr: 'Kilométrage'},
    type: {en: 'Type', nl: 'Type', fr: 'Type'},
    consignmentNo: {en: 'CMR no.', nl: 'CMR-nr.', fr: 'N° CMR'},
    consignmentNote: {
      en: 'Consignment note number',
      nl: 'Nummer van de vrachtbrief',
      fr: 'Numéro de la lettre de voiture',
    },
    pallets: {en: 'Pallets', nl: 'Pallets', fr: 'Palettes'},
    rollContainers: {en: 'Roll containers', nl: 'Rolcontainers', fr: 'Rolls'},
    edit: {en: 'Edit stop', nl: 'Stop bewerken', fr: 'Modifier l’arrêt'},
  },
  place: {
    label: {en: 'Place', nl: 'Plaats', fr: 'Lieu'},
    question: {en: 'Where are you?', nl: 'Waar ben je?', fr: 'Où êtes-vous ?'},
    matchOrder: {
      en: 'Is this your next order?',
      nl: 'Is dit je volgende opdracht?',
      fr: 'Est-ce votre prochaine mission ?',
    },
    other: {en: 'Elsewhere', nl: 'Elders', fr: 'Ailleurs'},
    name: {en: 'Name the place', nl: 'Plaats invullen', fr: 'Indiquer le lieu'},
    search: {
      en: 'Search, or type a new name',
      nl: 'Zoek, of typ een nieuwe naam',
      fr: 'Cherchez ou saisissez un nouveau nom',
    },
    add: {
      en: 'Use “{{name}}”',
      nl: 'Gebruik ‘{{name}}’',
      fr: 'Utiliser « {{name}} »',
    },
    orders: {en: 'Your orders', nl: 'Je opdrachten', fr: 'Vos missions'},
    known: {en: 'Known places', nl: 'Bekende plaatsen', fr: 'Lieux connus'},
    none: {
      en: 'No places yet. Type a name to add the first.',
      nl: 'Nog geen plaatsen. Typ een naam om de eerste toe te voegen.',
      fr: 'Aucun lieu pour le moment. Saisissez un nom pour ajouter le premier.',
    },
  },
});
