import type {ScreenSet} from './screenSet';

export const officeScreens = {} satisfies ScreenSet;
