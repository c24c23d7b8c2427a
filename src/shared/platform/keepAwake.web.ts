import {useEffect} from 'react';

export function useKeepAwake(): void {
  useEffect(() => {
    // A browser may refuse, and lets go of the lock whenever the tab is hidden.
    const request = (): Promise<WakeLockSentinel | null> | undefined =>
      navigator.wakeLock?.request().catch(() => null);
    let lock = request();
    const renew = (): void => {
      if (!document.hidden) lock = request();
    };
    document.addEventListener('visibilitychange', renew);
    return () => {
      document.removeEventListener('visibilitychange', renew);
      void lock?.then(held => held?.release());
    };
  }, []);
}
