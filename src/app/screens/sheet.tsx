import type {ScreenSet} from './screenSet';

export const sheetScreens = {} satisfies ScreenSet;
