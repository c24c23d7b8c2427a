import {defineTexts} from '../defineTexts';

export const entry = defineTexts({});
