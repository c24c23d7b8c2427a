import {defineTexts} from '../defineTexts';

export const nav = defineTexts({});
