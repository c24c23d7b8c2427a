import {defineTexts} from '../defineTexts';

export const sheet = defineTexts({});
