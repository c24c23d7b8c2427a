import {defineTexts} from '../defineTexts';
import {dayRefusals} from './dayRefusals';
import {dayInputs} from './dayInputs';

export const day = defineTexts({
  kind: {
    load: {en: 'Load', nl: 'Laden', fr: 'Chargement'},
    unload: {en: 'Unload', nl: 'Lossen', fr: 'Déchargement'},
    wait: {en: 'Wait', nl: 'Wachten', fr: 'Attente'},
    refuel: {en: 'Refuel', nl: 'Tanken', fr: 'Plein'},
    wash: {en: 'Wash', nl: 'Wassen', fr: 'Lavage'},
    trailer_swap: {
      en: 'Trailer swap',
      nl: 'Oplegger wisselen',
      fr: 'Changement de remorque',
    },
    truck_swap: {
      en: 'Truck swap',
      nl: 'Trekker wisselen',
      fr: 'Changement de tracteur',
    },
    tank_cleaning: {
      en: 'Tank cleaning',
      nl: 'Tankreiniging',
      fr: 'Nettoyage de citerne',
    },
    break: {en: 'Break', nl: 'Pauze', fr: 'Pause'},
    traffic: {en: 'Traffic', nl: 'File', fr: 'Bouchon'},
    stop: {en: 'Stop', nl: 'Stop', fr: 'Arrêt'},
    shift: {en: 'Shift', nl: 'Dienst', fr: 'Service'},
  },
  state: {
    notStarted: {en: 'Not started', nl: 'Niet gestart', fr: 'Pas commencé'},
    driving: {en: 'Driving', nl: 'Onderweg', fr: 'En route'},
    at_stop: {en: 'At a stop', nl: 'Bij een stop', fr: 'À un arrêt'},
    atNamed: {en: 'At {{name}}', nl: 'Bij {{name}}', fr: 'Chez {{name}}'},
    break: {en: 'On break', nl: 'In pauze', fr: 'En pause'},
    traffic: {en: 'In traffic', nl: 'In de file', fr: 'Dans un bouchon'},
    closed: {en: 'Closed', nl: 'Afgesloten', fr: 'Clôturée'},
  },
  since: {en: 'since {{time}}', nl: 'sinds {{time}}', fr: 'depuis {{time}}'},
  timer: {
    en: 'Driving since last break',
    nl: 'Gereden sinds de laatste pauze',
    fr: 'Conduite depuis la dernière pause',
  },
  arrive: {en: 'Arrive', nl: 'Aankomst', fr: 'Arrivée'},
  depart: {en: 'Depart', nl: 'Vertrek', fr: 'Départ'},
  undo: {en: 'Undo', nl: 'Herstel', fr: 'Annuler'},
  undoWhat: {
    en: 'Undo: {{action}}',
    nl: 'Herstel: {{action}} ongedaan maken',
    fr: 'Annuler : {{action}}',
  },
  saved: {
    en: 'Saved: {{action}}',
    nl: 'Opgeslagen: {{action}}',
    fr: 'Enregistré : {{action}}',
  },
  start: {en: 'Start day', nl: 'Dag starten', fr: 'Commencer la journée'},
  nextOrder: {
    en: 'Next: {{name}}',
    nl: 'Volgende: {{name}}',
    fr: 'Suivant : {{name}}',
  },
  long: {
    message: {
      en: 'Your day has been open for over {{hours}} hours. Close it if you have finished.',
      nl: 'Je dag staat al meer dan {{hours}} uur open. Sluit hem af als je klaar bent.',
      fr: 'Votre journée est ouverte depuis plus de {{hours}} heures. Clôturez-la si vous avez terminé.',
    },
    action: {
      en: 'Close the day',
      nl: 'Dag afsluiten',
      fr: 'Clôturer la journée',
    },
  },
  forgotten: {
    message: {
      en: 'Your day of {{date}} is still open. Close it before you start a new one.',
      nl: 'Je dag van {{date}} staat nog open. Sluit hem af voor je een nieuwe start.',
      fr: 'Votre journée du {{date}} est encore ouverte. Clôturez-la avant d’en commencer une autre.',
    },
    action: {
      en: 'Close that day',
      nl: 'Die dag afsluiten',
      fr: 'Clôturer cette journée',
    },
  },
  returned: {
    en: 'Your sheet of {{date}} was returned',
    nl: 'Je dagrapport van {{date}} is teruggestuurd',
    fr: 'Votre feuille de route du {{date}} a été renvoyée',
  },
  ...dayInputs,
  refusal: dayRefusals,
});
