import {defineTexts} from '../defineTexts';

export const nav = defineTexts({
  back: {en: 'Back', nl: 'Terug', fr: 'Retour'},
  menu: {en: 'Menu', nl: 'Menu', fr: 'Menu'},
  fetching: {
    en: 'Fetching your company’s data…',
    nl: 'De gegevens van je bedrijf worden opgehaald…',
    fr: 'Récupération des données de votre entreprise…',
  },
  titles: {
    Home: {en: 'Home', nl: 'Start', fr: 'Accueil'},
    Orders: {en: 'Orders', nl: 'Opdrachten', fr: 'Missions'},
    Messages: {en: 'Messages', nl: 'Berichten', fr: 'Messages'},
    Sheet: {en: 'Day sheet', nl: 'Dagrapport', fr: 'Feuille de route'},
    Today: {en: 'Today', nl: 'Vandaag', fr: 'Aujourd’hui'},
    Planning: {en: 'Planning', nl: 'Planning', fr: 'Planning'},
    Review: {en: 'Review', nl: 'Controle', fr: 'Validation'},
    Admin: {en: 'Admin', nl: 'Beheer', fr: 'Administration'},
    Preferences: {en: 'Settings', nl: 'Instellingen', fr: 'Réglages'},
    Unsent: {
      en: 'Unsent changes',
      nl: 'Niet verzonden',
      fr: 'Envois en attente',
    },
    Thread: {en: 'Conversation', nl: 'Gesprek', fr: 'Conversation'},
    NewChat: {en: 'New chat', nl: 'Nieuw gesprek', fr: 'Nouvelle conversation'},
    Broadcast: {
      en: 'Message drivers',
      nl: 'Bericht aan chauffeurs',
      fr: 'Message aux chauffeurs',
    },
    OrderDetail: {en: 'Order', nl: 'Opdracht', fr: 'Mission'},
    InCar: {en: 'In-car mode', nl: 'Cabinemodus', fr: 'Mode cabine'},
    PastSheets: {
      en: 'Past sheets',
      nl: 'Vorige dagrapporten',
      fr: 'Feuilles précédentes',
    },
    DriverSheet: {en: 'Day sheet', nl: 'Dagrapport', fr: 'Feuille de route'},
    EditStop: {en: 'Edit stop', nl: 'Stop bewerken', fr: 'Modifier l’arrêt'},
    EditActivity: {
      en: 'Edit activity',
      nl: 'Activiteit bewerken',
      fr: 'Modifier l’activité',
    },
    EditDay: {en: 'Edit day', nl: 'Dag bewerken', fr: 'Modifier la journée'},
    CloseDay: {
      en: 'Close the day',
      nl: 'Dag afsluiten',
      fr: 'Clôturer la journée',
    },
    LogActivity: {en: 'Activity', nl: 'Activiteit', fr: 'Activité'},
    ManagerSheet: {en: 'Day sheet', nl: 'Dagrapport', fr: 'Feuille de route'},
    EditOrder: {en: 'Order', nl: 'Opdracht', fr: 'Mission'},
    AdminList: {en: 'Admin', nl: 'Beheer', fr: 'Administration'},
    AdminEdit: {en: 'Admin', nl: 'Beheer', fr: 'Administration'},
    Brand: {en: 'Brand colour', nl: 'Huiskleur', fr: 'Couleur de l’entreprise'},
  },
  halt: {
    otherTab: {
      title: {
        en: 'The app is already open',
        nl: 'De app is al geopend',
        fr: 'L’application est déjà ouverte',
      },
      advice: {
        en: 'It runs in another tab of this browser. Carry on there, or close that tab and try again.',
        nl: 'Hij draait in een ander tabblad van deze browser. Werk daar verder, of sluit dat tabblad en probeer opnieuw.',
        fr: 'Elle est ouverte dans un autre onglet de ce navigateur. Continuez dans cet onglet, ou fermez-le et réessayez.',
      },
    },
    storageFailed: {
      title: {
        en: 'Can’t read your saved data',
        nl: 'Je opgeslagen gegevens zijn niet leesbaar',
        fr: 'Impossible de lire vos données',
      },
      advice: {
        en: 'Nothing was erased. Free some space on this device, check that the app is up to date, and try again.',
        nl: 'Er is niets gewist. Maak ruimte vrij op dit toestel, controleer of de app is bijgewerkt en probeer opnieuw.',
        fr: 'Rien n’a été effacé. Libérez de l’espace sur cet appareil, vérifiez que l’application est à jour, puis réessayez.',
      },
    },
    crashed: {
      title: {
        en: 'Something went wrong',
        nl: 'Er ging iets mis',
        fr: 'Un problème est survenu',
      },
      advice: {
        en: 'What you recorded is safe on this device. If this keeps happening, tell the office.',
        nl: 'Wat je hebt vastgelegd, staat veilig op dit toestel. Blijft dit gebeuren, meld het dan aan het kantoor.',
        fr: 'Ce que vous avez enregistré est conservé sur cet appareil. Si cela se reproduit, prévenez le bureau.',
      },
    },
  },
});
