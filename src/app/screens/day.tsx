import type {ScreenSet} from './screenSet';

export const dayScreens = {} satisfies ScreenSet;
