import {defineTexts} from '../defineTexts';

export const inCar = defineTexts({});
