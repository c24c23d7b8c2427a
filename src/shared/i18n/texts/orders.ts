import {defineTexts} from '../defineTexts';

export const orders = defineTexts({
  empty: {
    en: 'No orders planned for today.',
    nl: 'Geen opdrachten gepland voor vandaag.',
    fr: 'Aucune mission prévue aujourd’hui.',
  },
  gone: {
    en: 'This order is no longer on your list.',
    nl: 'Deze opdracht staat niet meer op je lijst.',
    fr: 'Cette mission ne figure plus dans votre liste.',
  },
  backToList: {
    en: 'Back to orders',
    nl: 'Terug naar opdrachten',
    fr: 'Retour aux missions',
  },
  navigate: {en: 'Navigate', nl: 'Navigeren', fr: 'Itinéraire'},
  navigateTo: {
    en: 'Navigate to {{address}}',
    nl: 'Navigeren naar {{address}}',
    fr: 'Itinéraire vers {{address}}',
  },
  noMapApp: {
    en: 'No map app could be opened. Install one and try again.',
    nl: 'Er kon geen navigatie-app worden geopend. Installeer er een en probeer opnieuw.',
    fr: 'Impossible d’ouvrir une appli de navigation. Installez-en une et réessayez.',
  },
  customer: {en: 'Customer', nl: 'Klant', fr: 'Client'},
  address: {en: 'Address', nl: 'Adres', fr: 'Adresse'},
  reference: {en: 'Reference', nl: 'Referentie', fr: 'Référence'},
  type: {en: 'Type', nl: 'Soort', fr: 'Type'},
  notes: {en: 'Notes', nl: 'Opmerkingen', fr: 'Remarques'},
  types: {
    pickup: {en: 'Pickup', nl: 'Ophaling', fr: 'Enlèvement'},
    delivery: {en: 'Delivery', nl: 'Levering', fr: 'Livraison'},
    other: {en: 'Other', nl: 'Andere', fr: 'Autre'},
  },
  status: {en: 'Status', nl: 'Status', fr: 'Statut'},
  statuses: {
    planned: {en: 'Planned', nl: 'Gepland', fr: 'Prévue'},
    in_progress: {en: 'In progress', nl: 'Bezig', fr: 'En cours'},
    done: {en: 'Done', nl: 'Afgewerkt', fr: 'Terminée'},
    cancelled: {en: 'Cancelled', nl: 'Geannuleerd', fr: 'Annulée'},
  },
});
