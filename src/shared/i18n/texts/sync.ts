import {defineTexts} from '../defineTexts';

export const sync = defineTexts({
  title: {en: 'Unsent changes', nl: 'Niet verzonden', fr: 'Envois en attente'},
  badgeLabel: {
    en: '{{state}}. Unsent: {{number}}',
    nl: '{{state}}. Niet verzonden: {{number}}',
    fr: '{{state}}. Non envoyé : {{number}}',
  },
  state: {
    sent: {en: 'All sent', nl: 'Verzonden', fr: 'Envoyé'},
    sending: {en: 'Sending', nl: 'Verzenden', fr: 'Envoi'},
    offline: {en: 'Offline', nl: 'Offline', fr: 'Hors ligne'},
    attention: {en: 'Needs attention', nl: 'Nakijken', fr: 'À vérifier'},
    blocked: {en: 'No access', nl: 'Geen toegang', fr: 'Accès refusé'},
  },
  about: {
    sent: {
      en: 'The office has everything you entered.',
      nl: 'Het kantoor heeft alles wat je hebt ingevoerd.',
      fr: 'Le bureau a reçu tout ce que vous avez saisi.',
    },
    sending: {
      en: 'Your changes are on their way to the office.',
      nl: 'Je wijzigingen zijn onderweg naar het kantoor.',
      fr: 'Vos saisies sont en route vers le bureau.',
    },
    offline: {
      en: 'Carry on as usual. Everything is saved on this device and is sent when the connection returns.',
      nl: 'Werk gewoon verder. Alles staat op dit toestel en wordt verzonden zodra er weer verbinding is.',
      fr: 'Continuez normalement. Tout est enregistré sur cet appareil et partira au retour de la connexion.',
    },
    attention: {
      en: 'The changes below were not accepted. They stay here until you decide. Everything else is sent as usual.',
      nl: 'De wijzigingen hieronder zijn niet aanvaard. Ze blijven hier tot jij beslist. Al de rest wordt gewoon verzonden.',
      fr: 'Les saisies ci-dessous ont été refusées. Elles restent ici jusqu’à votre décision. Le reste part normalement.',
    },
    blocked: {
      en: 'Your account has no access right now. Ask the office. Your changes stay on this device.',
      nl: 'Je account heeft nu geen toegang. Vraag het na op kantoor. Je wijzigingen blijven op dit toestel.',
      fr: 'Votre compte n’a pas accès pour le moment. Contactez le bureau. Vos saisies restent sur cet appareil.',
    },
  },
  waiting: {
    en: 'Waiting to be sent',
    nl: 'Wacht op verzending',
    fr: 'En attente d’envoi',
  },
  dependent: {
    en: 'Waits for a change above',
    nl: 'Wacht op een wijziging hierboven',
    fr: 'Dépend d’une saisie ci-dessus',
  },
  field: {
    sheet: {en: 'Day sheet', nl: 'Dagrapport', fr: 'Feuille de route'},
    text: {en: 'Text', nl: 'Tekst', fr: 'Texte'},
    from: {en: 'From', nl: 'Van', fr: 'Début'},
    until: {en: 'Until', nl: 'Tot', fr: 'Fin'},
    odometer: {en: 'Odometer', nl: 'Kilometerstand', fr: 'Kilométrage'},
    litres: {en: 'Litres', nl: 'Liters', fr: 'Litres'},
    consignmentNo: {
      en: 'Consignment note',
      nl: 'Vrachtbrief',
      fr: 'Lettre de voiture',
    },
    pallets: {en: 'Pallets', nl: 'Pallets', fr: 'Palettes'},
    rollContainers: {en: 'Roll containers', nl: 'Rolcontainers', fr: 'Rolls'},
    address: {en: 'Address', nl: 'Adres', fr: 'Adresse'},
    email: {en: 'Email', nl: 'E-mail', fr: 'E-mail'},
    notes: {en: 'Note', nl: 'Opmerking', fr: 'Remarque'},
  },
  retryAll: {
    en: 'Retry all',
    nl: 'Alles opnieuw proberen',
    fr: 'Tout réessayer',
  },
  retry: {en: 'Retry', nl: 'Opnieuw', fr: 'Réessayer'},
  fix: {en: 'Fix', nl: 'Verbeteren', fr: 'Corriger'},
  tellOffice: {
    en: 'Ask the office',
    nl: 'Kantoor vragen',
    fr: 'Écrire au bureau',
  },
  discard: {
    action: {en: 'Discard', nl: 'Weggooien', fr: 'Abandonner'},
    title: {
      en: 'Discard this change?',
      nl: 'Deze wijziging weggooien?',
      fr: 'Abandonner cette saisie ?',
    },
    alone: {
      en: 'The office will never get it.',
      nl: 'Het kantoor krijgt ze dan nooit.',
      fr: 'Le bureau ne la recevra jamais.',
    },
    withOthers_one: {
      en: 'The office will never get it, nor the {{count}} change that builds on it.',
      nl: 'Het kantoor krijgt ze dan nooit, net als {{count}} wijziging die erop voortbouwt.',
      fr: 'Le bureau ne la recevra jamais, ni {{count}} saisie qui en dépend.',
    },
    withOthers_other: {
      en: 'The office will never get it, nor the {{count}} changes that build on it.',
      nl: 'Het kantoor krijgt ze dan nooit, net als de {{count}} wijzigingen die erop voortbouwen.',
      fr: 'Le bureau ne la recevra jamais, ni les {{count}} saisies qui en dépendent.',
    },
  },
  move: {
    action: {
      en: 'Move my entries',
      nl: 'Mijn invoer overzetten',
      fr: 'Transférer mes saisies',
    },
    title: {
      en: 'Move your entries to the open day?',
      nl: 'Je invoer overzetten naar de open dag?',
      fr: 'Transférer vos saisies vers la journée ouverte ?',
    },
    message: {
      en: 'Your stops, breaks and activities join the day that started at {{time}}. The earlier start counts. Check that day sheet, then submit it.',
      nl: 'Je stops, pauzes en activiteiten komen bij de dag die om {{time}} begon. De vroegste start telt. Kijk dat dagrapport na en dien het dan in.',
      fr: 'Vos arrêts, pauses et activités rejoignent la journée commencée à {{time}}. Le début le plus tôt compte. Vérifiez cette feuille, puis envoyez-la.',
    },
  },
  storage: {
    notSaved: {en: 'Not saved', nl: 'Niet opgeslagen', fr: 'Non enregistré'},
    full: {
      en: 'This device’s storage is full or failing. Free up space and try again.',
      nl: 'De opslag van dit toestel is vol of hapert. Maak ruimte vrij en probeer opnieuw.',
      fr: 'Le stockage de cet appareil est plein ou défaillant. Libérez de l’espace et réessayez.',
    },
    tryAgain: {
      en: 'Something went wrong. Try again.',
      nl: 'Er ging iets mis. Probeer opnieuw.',
      fr: 'Un problème est survenu. Réessayez.',
    },
  },
  cause: {
    sheetApproved: {
      en: 'This day sheet is already approved and can no longer be changed.',
      nl: 'Dit dagrapport is al goedgekeurd en kan niet meer worden gewijzigd.',
      fr: 'Cette feuille de route est déjà approuvée et ne peut plus être modifiée.',
    },
    sheetSubmitted: {
      en: 'This day sheet is already submitted. Ask the office to return it, then retry.',
      nl: 'Dit dagrapport is al ingediend. Vraag het kantoor om het terug te sturen en probeer dan opnieuw.',
      fr: 'Cette feuille de route est déjà envoyée. Demandez au bureau de la renvoyer, puis réessayez.',
    },
    otherDayOpen: {
      en: 'This day was already started on another device.',
      nl: 'Deze dag is al gestart op een ander toestel.',
      fr: 'Cette journée a déjà été commencée sur un autre appareil.',
    },
    recordDeleted: {
      en: 'What you changed was deleted on another device.',
      nl: 'Wat je wijzigde, is op een ander toestel verwijderd.',
      fr: 'L’élément modifié a été supprimé sur un autre appareil.',
    },
    notInConversation: {
      en: 'You or the other person can no longer use this conversation.',
      nl: 'Jij of de ander heeft geen toegang meer tot dit gesprek.',
      fr: 'Vous ou votre correspondant n’avez plus accès à cette conversation.',
    },
    notAllowed: {
      en: 'The server did not accept this when it was sent. Retry, or ask the office.',
      nl: 'De server heeft dit bij verzending niet aanvaard. Probeer opnieuw of vraag het na op kantoor.',
      fr: 'Le serveur a refusé cette saisie à l’envoi. Réessayez ou contactez le bureau.',
    },
  },
  actionOn: {
    en: '{{action}}: {{subject}}',
    nl: '{{action}}: {{subject}}',
    fr: '{{action}} : {{subject}}',
  },
  kind: {
    startDay: {en: 'Day started', nl: 'Dag gestart', fr: 'Journée commencée'},
    editDay: {en: 'Day changed', nl: 'Dag gewijzigd', fr: 'Journée modifiée'},
    submit: {
      en: 'Day sheet submitted',
      nl: 'Dagrapport ingediend',
      fr: 'Feuille de route clôturée',
    },
    arrive: {en: 'Arrival', nl: 'Aankomst', fr: 'Arrivée'},
    depart: {en: 'Departure', nl: 'Vertrek', fr: 'Départ'},
    addStop: {en: 'Stop added', nl: 'Stop toegevoegd', fr: 'Arrêt ajouté'},
    editStop: {en: 'Stop changed', nl: 'Stop gewijzigd', fr: 'Arrêt modifié'},
    deleteStop: {
      en: 'Stop deleted',
      nl: 'Stop verwijderd',
      fr: 'Arrêt supprimé',
    },
    startActivity: {en: 'Start', nl: 'Begin', fr: 'Début'},
    endActivity: {en: 'End', nl: 'Einde', fr: 'Fin'},
    addActivity: {en: 'Added', nl: 'Toegevoegd', fr: 'Ajout'},
    editActivity: {en: 'Changed', nl: 'Gewijzigd', fr: 'Modification'},
    deleteActivity: {en: 'Deleted', nl: 'Verwijderd', fr: 'Suppression'},
    undo: {en: 'Undone', nl: 'Ongedaan gemaakt', fr: 'Annulation'},
    message: {en: 'Message', nl: 'Bericht', fr: 'Message'},
    language: {
      en: 'Language changed',
      nl: 'Taal gewijzigd',
      fr: 'Langue modifiée',
    },
    saveOrder: {en: 'Order', nl: 'Opdracht', fr: 'Mission'},
    deleteOrder: {
      en: 'Delete order',
      nl: 'Opdracht verwijderen',
      fr: 'Supprimer la mission',
    },
    reorderOrders: {
      en: 'Order sequence',
      nl: 'Volgorde van opdrachten',
      fr: 'Ordre des missions',
    },
    reviewSheet: {
      en: 'Day sheet review',
      nl: 'Controle dagrapport',
      fr: 'Contrôle de la feuille',
    },
    saveVehicle: {en: 'Vehicle', nl: 'Voertuig', fr: 'Véhicule'},
    saveTrailer: {en: 'Trailer', nl: 'Oplegger', fr: 'Remorque'},
    saveCustomer: {en: 'Customer', nl: 'Klant', fr: 'Client'},
    createUser: {
      en: 'New user',
      nl: 'Nieuwe gebruiker',
      fr: 'Nouvel utilisateur',
    },
    updateUser: {en: 'User', nl: 'Gebruiker', fr: 'Utilisateur'},
    setPassword: {
      en: 'New password',
      nl: 'Nieuw wachtwoord',
      fr: 'Nouveau mot de passe',
    },
    saveBrand: {
      en: 'Brand colour',
      nl: 'Huiskleur',
      fr: 'Couleur de l’entreprise',
    },
  },
});
