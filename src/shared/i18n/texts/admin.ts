import {defineTexts} from '../defineTexts';

export const admin = defineTexts({});
