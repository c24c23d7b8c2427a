import {defineTexts} from '../defineTexts';

export const inCar = defineTexts({
  open: {en: 'In-car', nl: 'Cabine', fr: 'Cabine'},
  stopTab: {en: 'Stop', nl: 'Stop', fr: 'Arrêt'},
  noStop: {
    en: 'Tap Arrive when you reach the customer.',
    nl: 'Tik op Aankomst als je bij de klant bent.',
    fr: 'Touchez Arrivée une fois chez le client.',
  },
});
