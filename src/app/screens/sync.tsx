import type {ScreenSet} from './screenSet';

export const syncScreens = {} satisfies ScreenSet;
