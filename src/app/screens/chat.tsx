import type {ScreenSet} from './screenSet';

export const chatScreens = {} satisfies ScreenSet;
