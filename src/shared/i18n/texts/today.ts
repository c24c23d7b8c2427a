import {defineTexts} from '../defineTexts';

export const today = defineTexts({});
