import {Linking} from 'react-native';

/** A browser has no map app, so directions open in a new tab. */
export async function openDirections(destination: string): Promise<void> {
  await Linking.openURL(
    `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`,
  );
}
