import {createStore} from 'zustand/vanilla';

/** The thread that the user is looking at. Null while the app is in the background. */
export const openThread = createStore<{conversationId: string | null}>(() => ({
  conversationId: null,
}));
