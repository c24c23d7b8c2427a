/** A page that is being reloaded needs a moment to let go of its lock. */
const HANDOVER_MS = 1500;

/** Takes the storage for as long as this tab lives. False if another tab has it. */
export function claimStorage(): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks
      .request(
        'ddr-storage',
        {signal: AbortSignal.timeout(HANDOVER_MS)},
        () => {
          resolve(true);
          return new Promise(() => {});
        },
      )
      .catch(() => resolve(false));
  });
}
