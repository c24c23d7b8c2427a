import {defineTexts} from '../defineTexts';

export const dayRefusals = defineTexts({
  noOpenDay: {
    en: 'Start your day first.',
    nl: 'Start eerst je dag.',
    fr: 'Commencez d’abord votre journée.',
  },
  dayAlreadyOpen: {
    en: 'Close your open day first.',
    nl: 'Sluit eerst je open dag af.',
    fr: 'Clôturez d’abord votre journée en cours.',
  },
  sheetLocked: {
    en: 'This sheet was submitted and can no longer be changed.',
    nl: 'Dit dagrapport is ingediend en kan niet meer gewijzigd worden.',
    fr: 'Cette feuille de route a été envoyée et ne peut plus être modifiée.',
  },
  gone: {
    en: 'This no longer exists.',
    nl: 'Dit bestaat niet meer.',
    fr: 'Cet élément n’existe plus.',
  },
  stopOpen: {
    en: 'Close the current stop first',
    nl: 'Sluit eerst de huidige stop af',
    fr: 'Clôturez d’abord l’arrêt en cours',
  },
  endOdometerMissing: {
    en: 'Enter the end odometer.',
    nl: 'Vul de eindstand in.',
    fr: 'Saisissez le kilométrage final.',
  },
  odometerMissing: {
    en: 'Enter the odometer reading.',
    nl: 'Vul de kilometerstand in.',
    fr: 'Saisissez le kilométrage.',
  },
  vehicleMissing: {
    en: 'Choose a truck.',
    nl: 'Kies een trekker.',
    fr: 'Choisissez un tracteur.',
  },
  sameVehicle: {
    en: 'You already have this truck. Choose another.',
    nl: 'Je hebt deze trekker al. Kies een andere.',
    fr: 'Vous avez déjà ce tracteur. Choisissez-en un autre.',
  },
  sameTrailer: {
    en: 'That changes nothing. Choose another trailer.',
    nl: 'Zo verandert er niets. Kies een andere oplegger.',
    fr: 'Cela ne change rien. Choisissez une autre remorque.',
  },
  nameMissing: {
    en: 'Enter a name for the place.',
    nl: 'Geef de plaats een naam.',
    fr: 'Saisissez un nom pour le lieu.',
  },
  noTankCleaning: {
    en: 'Tank cleaning needs a stop at a customer that offers it.',
    nl: 'Tankreiniging kan alleen tijdens een stop bij een klant die ze aanbiedt.',
    fr: 'Le nettoyage de citerne demande un arrêt chez un client qui le propose.',
  },
  endMissing: {
    en: 'Enter an end time.',
    nl: 'Vul een eindtijd in.',
    fr: 'Saisissez une heure de fin.',
  },
  inFuture: {
    en: 'That time is still to come.',
    nl: 'Dat tijdstip moet nog komen.',
    fr: 'Cette heure n’est pas encore passée.',
  },
  undoOutdated: {
    en: 'This was changed since. Correct it on the day sheet.',
    nl: 'Dit is intussen gewijzigd. Verbeter het op het dagrapport.',
    fr: 'Cela a été modifié depuis. Corrigez-le sur la feuille de route.',
  },
  endBeforeStart: {
    en: 'The end is before the start at {{time}}.',
    nl: 'Het einde ligt voor het begin om {{time}}.',
    fr: 'La fin précède le début à {{time}}.',
  },
  beforeDayStart: {
    en: 'That is before the day started at {{time}}.',
    nl: 'Dat is voor het begin van de dag om {{time}}.',
    fr: 'C’est avant le début de la journée à {{time}}.',
  },
  afterDayEnd: {
    en: 'That is after the day ended at {{time}}.',
    nl: 'Dat is na het einde van de dag om {{time}}.',
    fr: 'C’est après la fin de la journée à {{time}}.',
  },
  overlap: {
    en: 'This overlaps {{other}}.',
    nl: 'Dit overlapt met {{other}}.',
    fr: 'Cela chevauche : {{other}}.',
  },
  outsideStop: {
    en: 'Choose a time during {{other}}.',
    nl: 'Kies een tijdstip tijdens {{other}}.',
    fr: 'Choisissez une heure pendant : {{other}}.',
  },
  leavesRecordOut: {
    en: '{{other}} would fall outside the day.',
    nl: '{{other}} zou buiten de dag vallen.',
    fr: '{{other}} tomberait hors de la journée.',
  },
  belowLast: {
    en: 'Lower than the truck’s last reading, {{km}} km.',
    nl: 'Lager dan de laatste stand, {{km}} km.',
    fr: 'Inférieur au dernier relevé, {{km}} km.',
  },
  belowPrevious: {
    en: 'Lower than the previous reading: {{reading}}.',
    nl: 'Lager dan de vorige stand: {{reading}}.',
    fr: 'Inférieur au relevé précédent : {{reading}}.',
  },
  aboveNext: {
    en: 'Higher than the next reading: {{reading}}.',
    nl: 'Hoger dan de volgende stand: {{reading}}.',
    fr: 'Supérieur au relevé suivant : {{reading}}.',
  },
  readingOutOfOrder: {
    en: 'The odometer would run backwards to {{reading}}. Correct that reading first.',
    nl: 'De teller zou teruglopen naar {{reading}}. Verbeter eerst die stand.',
    fr: 'Le compteur reculerait à {{reading}}. Corrigez d’abord ce relevé.',
  },
  reading: {
    en: '{{km}} km at {{time}}',
    nl: '{{km}} km om {{time}}',
    fr: '{{km}} km à {{time}}',
  },
  tooLong: {
    en: 'Use at most {{limit}} characters.',
    nl: 'Gebruik hoogstens {{limit}} tekens.',
    fr: 'Utilisez au plus {{limit}} caractères.',
  },
  notANumber: {
    en: 'That is not a number. Use digits and at most one comma or point.',
    nl: 'Dat is geen getal. Gebruik cijfers en hoogstens één komma of punt.',
    fr: 'Ce n’est pas un nombre. Utilisez des chiffres et au plus une virgule ou un point.',
  },
  negative: {
    en: 'The number cannot be negative.',
    nl: 'Het getal mag niet negatief zijn.',
    fr: 'Le nombre ne peut pas être négatif.',
  },
  zero: {
    en: 'Enter more than 0.',
    nl: 'Vul meer dan 0 in.',
    fr: 'Saisissez plus de 0.',
  },
  notWhole: {
    en: 'Enter a whole number.',
    nl: 'Vul een geheel getal in.',
    fr: 'Saisissez un nombre entier.',
  },
  tooLarge: {
    en: 'Enter at most {{limit}}.',
    nl: 'Vul hoogstens {{limit}} in.',
    fr: 'Saisissez au plus {{limit}}.',
  },
  tooManyDecimals: {
    en: 'Use at most {{limit}} decimals, and no separator for thousands.',
    nl: 'Gebruik hoogstens {{limit}} decimalen, en geen scheidingsteken voor duizendtallen.',
    fr: 'Utilisez au plus {{limit}} décimales, sans séparateur de milliers.',
  },
});
