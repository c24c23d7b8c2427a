import {useWindowDimensions} from 'react-native';

/** A phone on its side is wide, but not a tablet. */
export function useIsTablet(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= 768 && height >= 500;
}
