import {defineTexts} from '../defineTexts';

export const planning = defineTexts({
  previousDay: {en: 'Previous day', nl: 'Vorige dag', fr: 'Jour précédent'},
  nextDay: {en: 'Next day', nl: 'Volgende dag', fr: 'Jour suivant'},
  count_one: {
    en: '{{count}} order',
    nl: '{{count}} opdracht',
    fr: '{{count}} mission',
  },
  count_other: {
    en: '{{count}} orders',
    nl: '{{count}} opdrachten',
    fr: '{{count}} missions',
  },
  notLoaded: {
    en: 'Orders not loaded',
    nl: 'Opdrachten niet geladen',
    fr: 'Missions non chargées',
  },
  add: {en: 'Add order', nl: 'Opdracht toevoegen', fr: 'Ajouter une mission'},
  addFor: {
    en: 'Add order for {{name}}',
    nl: 'Opdracht toevoegen voor {{name}}',
    fr: 'Ajouter une mission pour {{name}}',
  },
  reorder: {
    en: 'Sequence for {{name}}',
    nl: 'Volgorde voor {{name}}',
    fr: 'Ordre de passage de {{name}}',
  },
  moveUp: {
    en: 'Move {{reference}} up',
    nl: '{{reference}} omhoog',
    fr: 'Monter {{reference}}',
  },
  moveDown: {
    en: 'Move {{reference}} down',
    nl: '{{reference}} omlaag',
    fr: 'Descendre {{reference}}',
  },
  noCustomer: {en: 'No customer', nl: 'Geen klant', fr: 'Aucun client'},
  addressHint: {
    en: 'Street, number and town. The driver navigates to it.',
    nl: 'Straat, nummer en gemeente. De chauffeur navigeert ernaartoe.',
    fr: 'Rue, numéro et localité. Le chauffeur y sera guidé.',
  },
  gone: {
    en: 'This order has been deleted.',
    nl: 'Deze opdracht is verwijderd.',
    fr: 'Cette mission a été supprimée.',
  },
  keep: {en: 'Keep order', nl: 'Behouden', fr: 'Conserver'},
  cancel: {
    action: {
      en: 'Cancel order',
      nl: 'Opdracht annuleren',
      fr: 'Annuler la mission',
    },
    title: {
      en: 'Cancel this order?',
      nl: 'Deze opdracht annuleren?',
      fr: 'Annuler cette mission ?',
    },
    message: {
      en: 'It stays on the driver’s list, marked as cancelled.',
      nl: 'Ze blijft als geannuleerd op de lijst van de chauffeur staan.',
      fr: 'Elle reste dans la liste du chauffeur, marquée comme annulée.',
    },
  },
  delete: {
    action: {
      en: 'Delete order',
      nl: 'Opdracht verwijderen',
      fr: 'Supprimer la mission',
    },
    title: {
      en: 'Delete this order?',
      nl: 'Deze opdracht verwijderen?',
      fr: 'Supprimer cette mission ?',
    },
    message: {
      en: 'It leaves the driver’s list. A stop already made for it stays on the day sheet.',
      nl: 'Ze verdwijnt van de lijst van de chauffeur. Een stop die er al voor is gemaakt, blijft op het dagrapport.',
      fr: 'Elle disparaît de la liste du chauffeur. Un arrêt déjà effectué reste sur la feuille de route.',
    },
  },
});
