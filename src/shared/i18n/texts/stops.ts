import {defineTexts} from '../defineTexts';

export const stops = defineTexts({});
