import {Linking, Platform} from 'react-native';

/** Hands an address or `lat,lng` to a map app. Rejects when the phone has none. */
export async function openDirections(destination: string): Promise<void> {
  const query = encodeURIComponent(destination);
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${query}&dirflg=d`
      : // A geo: link lets the driver pick a truck navigator.
        `geo:0,0?q=${query}`,
  );
}
