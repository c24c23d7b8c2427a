import {defineTexts} from '../defineTexts';

export const location = defineTexts({});
