import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export interface ConnectivityHandlers {
  /** The network changed or the app came to the front: a retry may work now. */
  onChance: () => void;
  onLost: () => void;
}

export function watchConnectivity({
  onChance,
  onLost,
}: ConnectivityHandlers): () => void {
  // Without this, NetInfo probes a Google host on iOS. It also drops earlier listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});
  let network: string | undefined;
  const stopNetInfo = NetInfo.addEventListener(({type, isConnected}) => {
    const previous = network;
    network = `${type} ${isConnected}`;
    if (isConnected === false) onLost();
    else if (previous !== undefined && previous !== network) onChance();
  });
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') onChance();
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
