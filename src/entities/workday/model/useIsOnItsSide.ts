import {useWindowDimensions} from 'react-native';

/** A phone in landscape: too low to stack things, wide enough for two columns. */
export function useIsOnItsSide(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= 560 && height < 500;
}
