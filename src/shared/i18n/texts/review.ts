import {defineTexts} from '../defineTexts';

export const review = defineTexts({
  state: {en: 'State', nl: 'Status', fr: 'Statut'},
  states: {
    submitted: {en: 'Submitted', nl: 'Ingediend', fr: 'Soumises'},
    returned: {en: 'Returned', nl: 'Teruggestuurd', fr: 'Renvoyées'},
    approved: {en: 'Approved', nl: 'Goedgekeurd', fr: 'Approuvées'},
  },
  driver: {en: 'Driver', nl: 'Chauffeur', fr: 'Chauffeur'},
  allDrivers: {
    en: 'All drivers',
    nl: 'Iedereen',
    fr: 'Tous',
  },
  anyDate: {
    en: 'Show all dates',
    nl: 'Alle datums tonen',
    fr: 'Afficher toutes les dates',
  },
  allDone: {
    en: 'No day sheets are waiting for review.',
    nl: 'Er wachten geen dagrapporten op controle.',
    fr: 'Aucune feuille de route n’attend de validation.',
  },
  noMatch: {
    en: 'No day sheets here. Try another state, driver or date.',
    nl: 'Geen dagrapporten gevonden. Probeer een andere status, chauffeur of datum.',
    fr: 'Aucune feuille de route ici. Essayez un autre statut, un autre chauffeur ou une autre date.',
  },
  newer: {en: 'Newer', nl: 'Nieuwer', fr: 'Plus récentes'},
  older: {en: 'Older', nl: 'Ouder', fr: 'Plus anciennes'},
  approve: {en: 'Approve', nl: 'Goedkeuren', fr: 'Approuver'},
  approveTitle: {
    en: 'Approve this day sheet?',
    nl: 'Dit dagrapport goedkeuren?',
    fr: 'Approuver cette feuille de route ?',
  },
  approveMessage: {
    en: 'Nobody can change it afterwards.',
    nl: 'Daarna kan niemand het nog wijzigen.',
    fr: 'Plus personne ne pourra la modifier.',
  },
  return: {en: 'Return', nl: 'Terugsturen', fr: 'Renvoyer'},
  returnTitle: {
    en: 'Return to the driver',
    nl: 'Terugsturen naar de chauffeur',
    fr: 'Renvoyer au chauffeur',
  },
  comment: {
    en: 'What should the driver fix?',
    nl: 'Wat moet de chauffeur verbeteren?',
    fr: 'Que doit corriger le chauffeur ?',
  },
});
