import {defineTexts} from '../defineTexts';

export const stops = defineTexts({
  addStop: {en: 'Add a stop', nl: 'Stop toevoegen', fr: 'Ajouter un arrêt'},
  addActivity: {
    en: 'Add an activity',
    nl: 'Activiteit toevoegen',
    fr: 'Ajouter une activité',
  },
  arrivedAt: {en: 'Arrival', nl: 'Aankomst', fr: 'Arrivée'},
  departedAt: {en: 'Departure', nl: 'Vertrek', fr: 'Départ'},
  startedAt: {en: 'Start', nl: 'Begin', fr: 'Début'},
  endedAt: {en: 'End', nl: 'Einde', fr: 'Fin'},
  timeMissing: {
    en: 'Enter a time.',
    nl: 'Vul een tijd in.',
    fr: 'Saisissez une heure.',
  },
  runsOn: {
    stop: {
      en: 'I am still here',
      nl: 'Ik ben hier nog',
      fr: 'Je suis encore sur place',
    },
    activity: {
      en: 'It is still going on',
      nl: 'Dit loopt nog',
      fr: 'C’est encore en cours',
    },
  },
  customer: {en: 'Customer', nl: 'Klant', fr: 'Client'},
  noCustomer: {en: 'No customer', nl: 'Geen klant', fr: 'Aucun client'},
  notes: {en: 'Notes', nl: 'Opmerkingen', fr: 'Remarques'},
  activity: {en: 'Activity', nl: 'Activiteit', fr: 'Activité'},
  activities: {
    en: 'Activities at this stop',
    nl: 'Activiteiten bij deze stop',
    fr: 'Activités à cet arrêt',
  },
  deleteStop: {
    action: {
      en: 'Delete stop',
      nl: 'Stop verwijderen',
      fr: 'Supprimer l’arrêt',
    },
    question: {
      en: 'Delete this stop?',
      nl: 'Deze stop verwijderen?',
      fr: 'Supprimer cet arrêt ?',
    },
    effect: {
      en: 'The work and waiting at this stop go with it. Breaks, refuels and swaps stay on the sheet.',
      nl: 'Het werk en de wachttijd bij deze stop verdwijnen mee. Pauzes, tankbeurten en wissels blijven staan.',
      fr: 'Le travail et l’attente à cet arrêt seront supprimés aussi. Les pauses, pleins et changements restent sur la feuille.',
    },
  },
  deleteActivity: {
    action: {
      en: 'Delete activity',
      nl: 'Activiteit verwijderen',
      fr: 'Supprimer l’activité',
    },
    question: {
      en: 'Delete this activity?',
      nl: 'Deze activiteit verwijderen?',
      fr: 'Supprimer cette activité ?',
    },
    effect: {
      en: '“{{name}}” is taken off your day sheet.',
      nl: '‘{{name}}’ verdwijnt van je dagrapport.',
      fr: '« {{name}} » disparaîtra de votre feuille de route.',
    },
  },
});
