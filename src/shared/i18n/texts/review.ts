import {defineTexts} from '../defineTexts';

export const review = defineTexts({});
