import {defineTexts} from '../defineTexts';

export const planning = defineTexts({});
