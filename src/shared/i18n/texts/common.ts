import {defineTexts} from '../defineTexts';

export const common = defineTexts({
  save: {en: 'Save', nl: 'Opslaan', fr: 'Enregistrer'},
  cancel: {en: 'Cancel', nl: 'Annuleren', fr: 'Annuler'},
  close: {en: 'Close', nl: 'Sluiten', fr: 'Fermer'},
  done: {en: 'Done', nl: 'Klaar', fr: 'Terminé'},
  searchForMore: {
    en: 'Search to find the others.',
    nl: 'Zoek om de andere te vinden.',
    fr: 'Lancez une recherche pour trouver les autres.',
  },
  add: {en: 'Add', nl: 'Toevoegen', fr: 'Ajouter'},
  edit: {en: 'Edit', nl: 'Bewerken', fr: 'Modifier'},
  delete: {en: 'Delete', nl: 'Verwijderen', fr: 'Supprimer'},
  retry: {en: 'Try again', nl: 'Opnieuw proberen', fr: 'Réessayer'},
  loading: {en: 'Loading…', nl: 'Even geduld…', fr: 'Un instant…'},
  choose: {en: 'Choose', nl: 'Kiezen', fr: 'Choisir'},
  search: {en: 'Search', nl: 'Zoeken', fr: 'Rechercher'},
  noMatches: {
    en: 'Nothing matches. Try fewer letters.',
    nl: 'Niets gevonden. Probeer minder letters.',
    fr: 'Aucun résultat. Essayez avec moins de lettres.',
  },
  noOptions: {
    en: 'Nothing to choose from yet. Ask the office to add it.',
    nl: 'Nog niets om uit te kiezen. Vraag het kantoor om het toe te voegen.',
    fr: 'Aucun choix pour le moment. Demandez au bureau d’en ajouter.',
  },
  date: {en: 'Date', nl: 'Datum', fr: 'Date'},
  time: {en: 'Time', nl: 'Tijd', fr: 'Heure'},
  yesterday: {en: 'Yesterday', nl: 'Gisteren', fr: 'Hier'},
  today: {en: 'Today', nl: 'Vandaag', fr: 'Aujourd’hui'},
  tomorrow: {en: 'Tomorrow', nl: 'Morgen', fr: 'Demain'},
  showPassword: {
    en: 'Show password',
    nl: 'Wachtwoord tonen',
    fr: 'Afficher le mot de passe',
  },
  hidePassword: {
    en: 'Hide password',
    nl: 'Wachtwoord verbergen',
    fr: 'Masquer le mot de passe',
  },
  unsaved: {
    title: {
      en: 'Discard your changes?',
      nl: 'Wijzigingen weggooien?',
      fr: 'Abandonner vos modifications ?',
    },
    message: {
      en: 'What you entered here has not been saved.',
      nl: 'Wat je hier hebt ingevuld, is niet opgeslagen.',
      fr: 'Ce que vous avez saisi ici n’est pas enregistré.',
    },
    discard: {en: 'Discard', nl: 'Weggooien', fr: 'Abandonner'},
    keep: {en: 'Keep editing', nl: 'Verder invullen', fr: 'Continuer'},
  },
});
