import {defineTexts} from '../defineTexts';

export const preferences = defineTexts({});
