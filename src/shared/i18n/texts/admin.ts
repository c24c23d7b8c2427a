import {defineTexts} from '../defineTexts';

export const admin = defineTexts({
  vehicles: {
    title: {en: 'Vehicles', nl: 'Voertuigen', fr: 'Véhicules'},
    single: {en: 'Vehicle', nl: 'Voertuig', fr: 'Véhicule'},
    add: {
      en: 'Add vehicle',
      nl: 'Voertuig toevoegen',
      fr: 'Ajouter un véhicule',
    },
    empty: {
      en: 'No vehicles yet. Drivers need one to start their day.',
      nl: 'Nog geen voertuigen. Chauffeurs hebben er een nodig om hun dag te starten.',
      fr: 'Aucun véhicule. Il en faut un aux chauffeurs pour commencer leur journée.',
    },
  },
  trailers: {
    title: {en: 'Trailers', nl: 'Opleggers', fr: 'Remorques'},
    single: {en: 'Trailer', nl: 'Oplegger', fr: 'Remorque'},
    add: {
      en: 'Add trailer',
      nl: 'Oplegger toevoegen',
      fr: 'Ajouter une remorque',
    },
    empty: {
      en: 'No trailers yet. Add those that drivers can pick.',
      nl: 'Nog geen opleggers. Voeg de opleggers toe waaruit chauffeurs kunnen kiezen.',
      fr: 'Aucune remorque. Ajoutez celles que les chauffeurs peuvent choisir.',
    },
  },
  customers: {
    title: {en: 'Customers', nl: 'Klanten', fr: 'Clients'},
    single: {en: 'Customer', nl: 'Klant', fr: 'Client'},
    add: {en: 'Add customer', nl: 'Klant toevoegen', fr: 'Ajouter un client'},
    empty: {
      en: 'No customers yet. Add them to name orders and stops.',
      nl: 'Nog geen klanten. Voeg ze toe om ze bij opdrachten en stops te kiezen.',
      fr: 'Aucun client. Ajoutez-en pour les associer aux missions et aux arrêts.',
    },
  },
  users: {
    title: {en: 'Users', nl: 'Gebruikers', fr: 'Utilisateurs'},
    single: {en: 'User', nl: 'Gebruiker', fr: 'Utilisateur'},
    add: {
      en: 'Add user',
      nl: 'Gebruiker toevoegen',
      fr: 'Ajouter un utilisateur',
    },
    empty: {
      en: 'No users yet. Add your drivers and managers.',
      nl: 'Nog geen gebruikers. Voeg je chauffeurs en planners toe.',
      fr: 'Aucun utilisateur. Ajoutez vos chauffeurs et exploitants.',
    },
  },
  inUse: {
    en: 'In use: {{total}}',
    nl: 'In gebruik: {{total}}',
    fr: 'En activité : {{total}}',
  },
  companyCodeHint: {
    en: 'Everyone enters it once, before signing in.',
    nl: 'Iedereen vult deze één keer in, voor het aanmelden.',
    fr: 'Chacun le saisit une fois, avant de se connecter.',
  },
  plate: {
    en: 'Number plate',
    nl: 'Nummerplaat',
    fr: 'Plaque d’immatriculation',
  },
  lastOdometer: {
    en: 'Last odometer reading (km)',
    nl: 'Laatste kilometerstand (km)',
    fr: 'Dernier kilométrage (km)',
  },
  lastOdometerHint: {
    en: 'Submitted day sheets keep this up to date.',
    nl: 'Ingediende dagrapporten houden dit bij.',
    fr: 'Les feuilles de route soumises le tiennent à jour.',
  },
  name: {en: 'Name', nl: 'Naam', fr: 'Nom'},
  tankCleaning: {
    en: 'Tank cleaning',
    nl: 'Tankreiniging',
    fr: 'Nettoyage de citerne',
  },
  tankCleaningHint: {
    en: 'Drivers can log it at this customer.',
    nl: 'Chauffeurs kunnen dit bij deze klant registreren.',
    fr: 'Les chauffeurs peuvent l’enregistrer chez ce client.',
  },
  retired: {en: 'Retired', nl: 'Buiten gebruik', fr: 'Archivé'},
  retiredHint: {
    en: 'It can no longer be picked. Old day sheets still show it.',
    nl: 'Kan niet meer worden gekozen. Blijft zichtbaar op oude dagrapporten.',
    fr: 'Ne peut plus être choisi. Reste visible sur les anciennes feuilles de route.',
  },
  email: {en: 'Email', nl: 'E-mail', fr: 'E-mail'},
  role: {en: 'Role', nl: 'Rol', fr: 'Rôle'},
  roles: {
    driver: {en: 'Driver', nl: 'Chauffeur', fr: 'Chauffeur'},
    manager: {en: 'Manager', nl: 'Planner', fr: 'Exploitant'},
    admin: {en: 'Admin', nl: 'Beheerder', fr: 'Administrateur'},
  },
  adminHint: {
    en: 'Manages vehicles, trailers, customers, users and the brand colour.',
    nl: 'Beheert voertuigen, opleggers, klanten, gebruikers en de huiskleur.',
    fr: 'Gère les véhicules, remorques, clients, utilisateurs et la couleur de l’entreprise.',
  },
  active: {en: 'Active', nl: 'Actief', fr: 'Actif'},
  activeHint: {
    en: 'Turn off to block access. Day sheets and messages are kept.',
    nl: 'Zet uit om de toegang te blokkeren. Dagrapporten en berichten blijven bewaard.',
    fr: 'Désactivez pour bloquer l’accès. Les feuilles de route et messages sont conservés.',
  },
  deactivated: {en: 'Deactivated', nl: 'Gedeactiveerd', fr: 'Désactivé'},
  password: {en: 'Password', nl: 'Wachtwoord', fr: 'Mot de passe'},
  passwordHint: {
    en: 'At least {{limit}} characters. Pass it on yourself: no email is sent.',
    nl: 'Minstens {{limit}} tekens. Geef het zelf door: er wordt geen e-mail verstuurd.',
    fr: 'Au moins {{limit}} caractères. Transmettez-le vous-même : aucun e-mail n’est envoyé.',
  },
  passwordOffline: {
    en: 'No connection. Passwords are not stored on this device, so keep the app open until this is sent.',
    nl: 'Geen verbinding. Wachtwoorden worden niet op dit toestel bewaard, dus hou de app open tot dit is verzonden.',
    fr: 'Pas de connexion. Les mots de passe ne sont pas conservés sur cet appareil : gardez l’appli ouverte jusqu’à l’envoi.',
  },
  setPassword: {
    en: 'Set a new password',
    nl: 'Nieuw wachtwoord instellen',
    fr: 'Définir un nouveau mot de passe',
  },
  passwordQueued: {
    en: 'The new password works as soon as it has been sent.',
    nl: 'Het nieuwe wachtwoord werkt zodra het is verzonden.',
    fr: 'Le nouveau mot de passe fonctionnera dès son envoi.',
  },
  brand: {
    code: {en: 'Colour code', nl: 'Kleurcode', fr: 'Code couleur'},
    hint: {
      en: 'Everyone’s app takes this colour. Text stays readable on it.',
      nl: 'De app van iedereen krijgt deze kleur. Tekst blijft erop leesbaar.',
      fr: 'L’appli de chacun prend cette couleur. Le texte y reste lisible.',
    },
  },
  problems: {
    required: {
      en: 'Fill this in.',
      nl: 'Vul dit in.',
      fr: 'Remplissez ce champ.',
    },
    tooLong: {
      en: 'Use at most {{limit}} characters.',
      nl: 'Gebruik hoogstens {{limit}} tekens.',
      fr: 'Utilisez au plus {{limit}} caractères.',
    },
    tooShort: {
      en: 'Use at least {{limit}} characters.',
      nl: 'Gebruik minstens {{limit}} tekens.',
      fr: 'Utilisez au moins {{limit}} caractères.',
    },
    badEmail: {
      en: 'Enter an address like name@company.example.',
      nl: 'Vul een adres in zoals naam@bedrijf.example.',
      fr: 'Saisissez une adresse comme nom@entreprise.example.',
    },
    badColor: {
      en: 'Enter a code like #1a73e8.',
      nl: 'Vul een code in zoals #1a73e8.',
      fr: 'Saisissez un code comme #1a73e8.',
    },
    badOdometer: {
      en: 'Enter whole kilometres: at most 7 digits, without a point or comma.',
      nl: 'Vul hele kilometers in: hoogstens 7 cijfers, zonder punt of komma.',
      fr: 'Saisissez des kilomètres entiers : 7 chiffres au plus, sans point ni virgule.',
    },
  },
  reasons: {
    accountBlocked: {
      en: 'Your account has been deactivated. Ask an admin.',
      nl: 'Je account is gedeactiveerd. Neem contact op met een beheerder.',
      fr: 'Votre compte a été désactivé. Contactez un administrateur.',
    },
    managersOnly: {
      en: 'Only a manager can do this.',
      nl: 'Alleen een planner kan dit doen.',
      fr: 'Seul un exploitant peut le faire.',
    },
    adminsOnly: {
      en: 'Only an admin can do this.',
      nl: 'Alleen een beheerder kan dit doen.',
      fr: 'Seul un administrateur peut le faire.',
    },
    invalidInput: {
      en: 'These details were not accepted. Enter them again.',
      nl: 'Deze gegevens zijn niet aanvaard. Vul ze opnieuw in.',
      fr: 'Ces données n’ont pas été acceptées. Saisissez-les à nouveau.',
    },
    notFound: {
      en: 'This no longer exists. A colleague may have deleted it.',
      nl: 'Dit bestaat niet meer. Misschien heeft een collega het verwijderd.',
      fr: 'Cet élément n’existe plus. Un collègue l’a peut-être supprimé.',
    },
    alreadyExists: {
      en: 'This has already been saved.',
      nl: 'Dit is al opgeslagen.',
      fr: 'Cet élément est déjà enregistré.',
    },
    notADriver: {
      en: 'This person is no longer an active driver. Plan the order for someone else.',
      nl: 'Deze persoon is geen actieve chauffeur meer. Plan de opdracht voor iemand anders.',
      fr: 'Cette personne n’est plus un chauffeur actif. Confiez la mission à quelqu’un d’autre.',
    },
    unknownCustomer: {
      en: 'This customer is not in the list. Pick another.',
      nl: 'Deze klant staat niet in de lijst. Kies een andere.',
      fr: 'Ce client ne figure pas dans la liste. Choisissez-en un autre.',
    },
    tooManyOrders: {
      en: 'A driver can have at most {{maxOrders}} orders a day.',
      nl: 'Een chauffeur kan hoogstens {{maxOrders}} opdrachten per dag hebben.',
      fr: 'Un chauffeur peut avoir au plus {{maxOrders}} missions par jour.',
    },
    commentRequired: {
      en: 'Write a comment, so that the driver knows what to fix.',
      nl: 'Schrijf een opmerking, zodat de chauffeur weet wat er moet veranderen.',
      fr: 'Écrivez un commentaire pour que le chauffeur sache quoi corriger.',
    },
    alreadyDecided: {
      en: 'A colleague has already approved or returned this day sheet.',
      nl: 'Een collega heeft dit dagrapport al goedgekeurd of teruggestuurd.',
      fr: 'Un collègue a déjà approuvé ou renvoyé cette feuille de route.',
    },
    sheetChanged: {
      en: 'The driver has changed this day sheet since you read it. Review it again.',
      nl: 'De chauffeur heeft dit dagrapport intussen gewijzigd. Controleer het opnieuw.',
      fr: 'Le chauffeur a modifié cette feuille de route entre-temps. Contrôlez-la à nouveau.',
    },
    plateTaken: {
      en: 'This number plate is already in the list.',
      nl: 'Deze nummerplaat staat al in de lijst.',
      fr: 'Cette plaque figure déjà dans la liste.',
    },
    nameTaken: {
      en: 'This name is already in the list.',
      nl: 'Deze naam staat al in de lijst.',
      fr: 'Ce nom figure déjà dans la liste.',
    },
    emailTaken: {
      en: 'This email address already has an account.',
      nl: 'Dit e-mailadres heeft al een account.',
      fr: 'Cette adresse e-mail a déjà un compte.',
    },
    lastAdmin: {
      en: 'The company needs an active admin. Make someone else admin first.',
      nl: 'Het bedrijf heeft een actieve beheerder nodig. Maak eerst iemand anders beheerder.',
      fr: 'L’entreprise a besoin d’un administrateur actif. Désignez-en d’abord un autre.',
    },
    dayStillOpen: {
      en: 'This driver’s day is still open. Change the role once it is submitted.',
      nl: 'De dag van deze chauffeur staat nog open. Wijzig de rol zodra die is ingediend.',
      fr: 'La journée de ce chauffeur est encore en cours. Changez son rôle une fois la feuille soumise.',
    },
    passwordLost: {
      en: 'The app closed before the password was sent. Discard this and enter it again.',
      nl: 'De app is gesloten voordat het wachtwoord was verzonden. Gooi dit weg en vul het opnieuw in.',
      fr: 'L’appli s’est fermée avant l’envoi du mot de passe. Abandonnez cette modification et recommencez.',
    },
    loginRefused: {
      en: 'The sign-in service refused this. Try another email address or a stronger password.',
      nl: 'De aanmelddienst heeft dit geweigerd. Probeer een ander e-mailadres of een sterker wachtwoord.',
      fr: 'Le service de connexion a refusé. Essayez une autre adresse e-mail ou un mot de passe plus fort.',
    },
  },
});
