import {defineTexts} from '../defineTexts';
import {ownSheet} from './ownSheet';

export const sheet = defineTexts({
  ...ownSheet,
  states: {
    open: {en: 'Open', nl: 'Open', fr: 'En cours'},
    submitted: {en: 'Submitted', nl: 'Ingediend', fr: 'Soumise'},
    returned: {en: 'Returned', nl: 'Teruggestuurd', fr: 'Renvoyée'},
    approved: {en: 'Approved', nl: 'Goedgekeurd', fr: 'Approuvée'},
  },
  totals: {
    shift: {en: 'Shift', nl: 'Dienst', fr: 'Service'},
    odometer: {en: 'Odometer', nl: 'Teller', fr: 'Compteur'},
    gps: {en: 'GPS', nl: 'Gps', fr: 'GPS'},
    breaks: {en: 'Breaks', nl: 'Pauzes', fr: 'Pauses'},
    traffic: {en: 'Traffic', nl: 'File', fr: 'Bouchons'},
    waiting: {en: 'Waiting', nl: 'Wachten', fr: 'Attente'},
  },
  gps: {
    none: {en: 'not tracked', nl: 'niet gemeten', fr: 'non mesuré'},
    partial: {en: 'incomplete', nl: 'onvolledig', fr: 'incomplet'},
  },
  dayStart: {
    en: 'Start of day',
    nl: 'Begin van de dag',
    fr: 'Début de journée',
  },
  dayEnd: {en: 'End of day', nl: 'Einde van de dag', fr: 'Fin de journée'},
  unnamedStop: {
    en: 'Unnamed stop',
    nl: 'Stop zonder naam',
    fr: 'Arrêt sans nom',
  },
  noTrailer: {en: 'No trailer', nl: 'Geen oplegger', fr: 'Sans remorque'},
  running: {en: 'In progress', nl: 'Bezig', fr: 'En cours'},
  until: {en: 'Until {{time}}', nl: 'Tot {{time}}', fr: 'Jusqu’au {{time}}'},
  amended: {
    en: 'Entered afterwards: {{times}}',
    nl: 'Achteraf ingevuld: {{times}}',
    fr: 'Saisi après coup : {{times}}',
  },
  consignmentNo: {
    en: 'CMR {{number}}',
    nl: 'CMR {{number}}',
    fr: 'CMR {{number}}',
  },
  pallets_one: {
    en: '{{count}} pallet',
    nl: '{{count}} pallet',
    fr: '{{count}} palette',
  },
  pallets_other: {
    en: '{{count}} pallets',
    nl: '{{count}} pallets',
    fr: '{{count}} palettes',
  },
  rollContainers_one: {
    en: '{{count}} roll container',
    nl: '{{count}} rolcontainer',
    fr: '{{count}} roll',
  },
  rollContainers_other: {
    en: '{{count}} roll containers',
    nl: '{{count}} rolcontainers',
    fr: '{{count}} rolls',
  },
  oldTruck: {
    en: 'Old: {{details}}',
    nl: 'Oud: {{details}}',
    fr: 'Ancien : {{details}}',
  },
  newTruck: {
    en: 'New: {{details}}',
    nl: 'Nieuw: {{details}}',
    fr: 'Nouveau : {{details}}',
  },
  disputed: {
    flag: {
      en: 'Odometer disputed',
      nl: 'Kilometerstand betwist',
      fr: 'Kilométrage contesté',
    },
    detail: {
      en: 'The truck’s last reading, {{km}}, was reported as wrong.',
      nl: 'De laatste stand van de trekker, {{km}}, is als fout gemeld.',
      fr: 'Le dernier relevé du tracteur, {{km}}, a été signalé comme erroné.',
    },
  },
  missing: {
    place: {en: 'Place missing', nl: 'Plaats ontbreekt', fr: 'Lieu manquant'},
    odometer: {
      en: 'Odometer missing',
      nl: 'Km-stand ontbreekt',
      fr: 'Kilométrage manquant',
    },
    consignmentNo: {
      en: 'CMR number missing',
      nl: 'CMR-nummer ontbreekt',
      fr: 'N° de CMR manquant',
    },
    count: {
      en: 'Pallets or rolls missing',
      nl: 'Aantal ontbreekt',
      fr: 'Quantité manquante',
    },
    litres: {
      en: 'Litres missing',
      nl: 'Liters ontbreken',
      fr: 'Litres manquants',
    },
  },
  missingCount_one: {
    en: '{{count}} field missing',
    nl: '{{count}} veld ontbreekt',
    fr: '{{count}} champ manquant',
  },
  missingCount_other: {
    en: '{{count}} fields missing',
    nl: '{{count}} velden ontbreken',
    fr: '{{count}} champs manquants',
  },
  office: {en: 'the office', nl: 'het kantoor', fr: 'le bureau'},
  comment: {
    returned: {
      en: 'Returned by {{name}}',
      nl: 'Teruggestuurd door {{name}}',
      fr: 'Renvoyée par {{name}}',
    },
    submitted: {
      en: 'Sent back earlier by {{name}}',
      nl: 'Eerder teruggestuurd door {{name}}',
      fr: 'Renvoyée auparavant par {{name}}',
    },
  },
  records: {
    loading: {
      en: 'Fetching the stops and activities…',
      nl: 'Stops en activiteiten worden opgehaald…',
      fr: 'Récupération des arrêts et des activités…',
    },
    absent: {
      en: 'The stops and activities are not on this device yet.',
      nl: 'De stops en activiteiten staan nog niet op dit toestel.',
      fr: 'Les arrêts et les activités ne sont pas encore sur cet appareil.',
    },
    noneYet: {
      en: 'Stops and activities appear here as the day goes on.',
      nl: 'Stops en activiteiten verschijnen hier in de loop van de dag.',
      fr: 'Les arrêts et les activités s’affichent ici au fil de la journée.',
    },
    none: {
      en: 'No stops or activities were recorded.',
      nl: 'Er zijn geen stops of activiteiten vastgelegd.',
      fr: 'Aucun arrêt ni aucune activité n’a été enregistré.',
    },
  },
  incomplete: {
    en: 'This sheet may be incomplete here. The rest and the totals appear once there is a connection.',
    nl: 'Dit dagrapport is hier misschien onvolledig. De rest en de totalen verschijnen zodra er verbinding is.',
    fr: 'Cette feuille est peut-être incomplète ici. Le reste et les totaux s’afficheront au retour de la connexion.',
  },
  notHere: {
    en: 'This day sheet is not on this device yet. It opens once there is a connection.',
    nl: 'Dit dagrapport staat nog niet op dit toestel. Het opent zodra er verbinding is.',
    fr: 'Cette feuille de route n’est pas encore sur cet appareil. Elle s’ouvrira au retour de la connexion.',
  },
  gone: {
    en: 'This day sheet is no longer available. Go back and choose another.',
    nl: 'Dit dagrapport is niet meer beschikbaar. Ga terug en kies een ander.',
    fr: 'Cette feuille de route n’est plus disponible. Revenez en arrière pour en choisir une autre.',
  },
});
