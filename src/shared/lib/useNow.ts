import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';
import type {Instant} from '@/domain/records/base';

/** The time of this render. Renders again every `everyMs`, and on return to the foreground. */
export function useNow(everyMs = 1000): Instant {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [everyMs]);
  return Date.now();
}
