import type {ConnectivityHandlers} from './connectivity';

export function watchConnectivity({
  onChance,
  onLost,
}: ConnectivityHandlers): () => void {
  const controller = new AbortController();
  const options = {signal: controller.signal};
  window.addEventListener('online', onChance, options);
  window.addEventListener('offline', onLost, options);
  document.addEventListener(
    'visibilitychange',
    () => !document.hidden && onChance(),
    options,
  );
  if (!navigator.onLine) onLost();
  return () => controller.abort();
}
