import {MANAGEMENT} from '@/domain/chat/records';
import {defineTexts} from '../defineTexts';

export const chat = defineTexts({
  management: MANAGEMENT,
  colleague: {en: 'Colleague', nl: 'Collega', fr: 'Collègue'},
  managementHint: {
    en: 'Write to the planners',
    nl: 'Schrijf naar de planning',
    fr: 'Écrivez aux exploitants',
  },
  allManagers: {
    en: 'All planners read along',
    nl: 'Alle planners lezen mee',
    fr: 'Tous les exploitants',
  },
  private: {en: 'Private chat', nl: 'Privégesprek', fr: 'Conversation privée'},
  privateWith: {
    en: 'Private chat with {{name}}',
    nl: 'Privégesprek met {{name}}',
    fr: 'Conversation privée avec {{name}}',
  },
  shared: {en: 'Shared inbox', nl: 'Gedeelde inbox', fr: 'Boîte partagée'},
  newChat: {en: 'New chat', nl: 'Nieuw gesprek', fr: 'Nouvelle conversation'},
  searchName: {
    en: 'Search by name',
    nl: 'Zoek op naam',
    fr: 'Rechercher par nom',
  },
  noConversations: {
    en: 'No conversations yet. Start one with New chat.',
    nl: 'Nog geen gesprekken. Begin er een met Nieuw gesprek.',
    fr: 'Aucune conversation. Touchez Nouvelle conversation pour commencer.',
  },
  noColleagues: {
    en: 'Nobody to write to yet. An admin can add users.',
    nl: 'Nog niemand om naar te schrijven. Een beheerder kan gebruikers toevoegen.',
    fr: 'Personne à qui écrire. Un administrateur peut ajouter des utilisateurs.',
  },
  draft: {en: 'Draft:', nl: 'Concept:', fr: 'Brouillon :'},
  preview: {
    en: '{{author}}: {{text}}',
    nl: '{{author}}: {{text}}',
    fr: '{{author}} : {{text}}',
  },
  unread_one: {
    en: '{{count}} unread message',
    nl: '{{count}} ongelezen bericht',
    fr: '{{count}} message non lu',
  },
  unread_other: {
    en: '{{count}} unread messages',
    nl: '{{count}} ongelezen berichten',
    fr: '{{count}} messages non lus',
  },
  message: {en: 'Message', nl: 'Bericht', fr: 'Message'},
  send: {en: 'Send', nl: 'Versturen', fr: 'Envoyer'},
  tooLong: {
    en: 'Too long: at most {{max}} characters. Remove {{excess}}.',
    nl: 'Te lang: hoogstens {{max}} tekens. Haal er {{excess}} weg.',
    fr: 'Trop long : {{max}} caractères au plus. Retirez-en {{excess}}.',
  },
  noMessages: {
    en: 'No messages yet. Write the first one below.',
    nl: 'Nog geen berichten. Schrijf hieronder het eerste.',
    fr: 'Aucun message. Écrivez le premier ci-dessous.',
  },
  noMessagesOffline: {
    en: 'No connection. You can write now: it is sent as soon as you are back online.',
    nl: 'Geen verbinding. Je kunt al schrijven: het wordt verstuurd zodra je weer online bent.',
    fr: 'Pas de connexion. Vous pouvez écrire : le message partira dès le retour du réseau.',
  },
  behind: {
    en: 'Some messages may be missing until you are back online.',
    nl: 'Er kunnen berichten ontbreken tot je weer online bent.',
    fr: 'Des messages peuvent manquer jusqu’au retour du réseau.',
  },
  noAccess: {
    en: 'You no longer have access to this conversation.',
    nl: 'Je hebt geen toegang meer tot dit gesprek.',
    fr: 'Vous n’avez plus accès à cette conversation.',
  },
  deactivated: {
    en: '{{name}} has no active account and will not see new messages.',
    nl: '{{name}} heeft geen actief account en ziet geen nieuwe berichten.',
    fr: '{{name}} n’a pas de compte actif et ne verra pas les nouveaux messages.',
  },
  newMessages: {
    en: 'New messages',
    nl: 'Nieuwe berichten',
    fr: 'Nouveaux messages',
  },
  writtenAt: {
    en: 'Written {{time}}',
    nl: 'Geschreven {{time}}',
    fr: 'Écrit {{time}}',
  },
  older: {
    en: 'Earlier messages',
    nl: 'Eerdere berichten',
    fr: 'Messages précédents',
  },
  olderFailed: {
    en: 'No connection. Tap to try again.',
    nl: 'Geen verbinding. Tik om opnieuw te proberen.',
    fr: 'Pas de connexion. Touchez pour réessayer.',
  },
  toLatest: {
    en: 'Go to the latest message',
    nl: 'Naar het laatste bericht',
    fr: 'Aller au dernier message',
  },
  tapToRetry: {
    en: 'Not sent. Tap to try again.',
    nl: 'Niet verstuurd. Tik om opnieuw te proberen.',
    fr: 'Non envoyé. Touchez pour réessayer.',
  },
  refused: {
    en: 'The server refused this message, so nobody has received it.',
    nl: 'De server heeft dit bericht geweigerd. Niemand heeft het ontvangen.',
    fr: 'Le serveur a refusé ce message : personne ne l’a reçu.',
  },
  state: {
    waiting: {
      en: 'Waiting to be sent',
      nl: 'Wacht op verzending',
      fr: 'En attente d’envoi',
    },
    sent: {en: 'Sent', nl: 'Verstuurd', fr: 'Envoyé'},
    read: {en: 'Read', nl: 'Gelezen', fr: 'Lu'},
    attention: {en: 'Needs attention', nl: 'Aandacht nodig', fr: 'À vérifier'},
  },
  action: {
    copy: {en: 'Copy text', nl: 'Tekst kopiëren', fr: 'Copier le texte'},
    copied: {en: 'Copied', nl: 'Gekopieerd', fr: 'Copié'},
    cannotCopy: {
      en: 'Could not copy. Select the text instead.',
      nl: 'Kopiëren lukt niet. Selecteer de tekst zelf.',
      fr: 'Copie impossible. Sélectionnez plutôt le texte.',
    },
    cannotOpen: {
      en: 'No app on this device can open that.',
      nl: 'Geen app op dit toestel kan dat openen.',
      fr: 'Aucune application de cet appareil ne peut l’ouvrir.',
    },
    discard: {en: 'Discard', nl: 'Weggooien', fr: 'Abandonner'},
    discardTitle: {
      en: 'Discard this message?',
      nl: 'Dit bericht weggooien?',
      fr: 'Abandonner ce message ?',
    },
    discardMessage: {
      en: 'It will never be sent.',
      nl: 'Het wordt dan nooit verstuurd.',
      fr: 'Il ne sera jamais envoyé.',
    },
  },
  quick: {
    ok: {en: 'OK', nl: 'Oké', fr: 'D’accord'},
    onMyWay: {en: 'On my way', nl: 'Ik ben onderweg', fr: 'Je suis en route'},
    late: {en: 'Running late', nl: 'Ik heb vertraging', fr: 'J’ai du retard'},
    callMe: {en: 'Call me', nl: 'Bel me even', fr: 'Appelez-moi'},
    arrived: {en: 'I have arrived', nl: 'Ik ben er', fr: 'Je suis sur place'},
    loaded: {en: 'Loaded', nl: 'Geladen', fr: 'Chargement terminé'},
    unloaded: {en: 'Unloaded', nl: 'Gelost', fr: 'Déchargement terminé'},
  },
  broadcast: {
    title: {en: 'Broadcast', nl: 'Mededeling', fr: 'Annonce'},
    hint: {
      en: 'Each driver gets it in their own conversation and sees nobody else’s reply.',
      nl: 'Elke chauffeur krijgt het in zijn eigen gesprek en ziet geen antwoorden van anderen.',
      fr: 'Chaque chauffeur le reçoit dans sa propre conversation, sans voir les réponses des autres.',
    },
    all: {en: 'All drivers', nl: 'Alle chauffeurs', fr: 'Tous les chauffeurs'},
    needsText: {
      en: 'Write a message first.',
      nl: 'Schrijf eerst een bericht.',
      fr: 'Écrivez d’abord un message.',
    },
    needsDriver: {
      en: 'Choose at least one driver.',
      nl: 'Kies minstens één chauffeur.',
      fr: 'Choisissez au moins un chauffeur.',
    },
    sendTo_one: {
      en: 'Send to {{count}} driver',
      nl: 'Naar {{count}} chauffeur sturen',
      fr: 'Envoyer à {{count}} chauffeur',
    },
    sendTo_other: {
      en: 'Send to {{count}} drivers',
      nl: 'Naar {{count}} chauffeurs sturen',
      fr: 'Envoyer à {{count}} chauffeurs',
    },
  },
  channel: {
    thread: {en: 'Messages', nl: 'Berichten', fr: 'Messages'},
    orders: {en: 'Orders', nl: 'Opdrachten', fr: 'Missions'},
    sheet: {en: 'Day sheets', nl: 'Dagrapporten', fr: 'Feuilles de route'},
  },
});
