import {useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import ColorPicker from 'react-native-wheel-color-picker';

interface Props {
  color: string;
  onPick: (color: string) => void;
}

/** Hidden from screen readers, for which the colour code does the same job. */
export function ColorWheel({color, onPick}: Props): ReactNode {
  // The wheel also reports every colour that it is given, slightly changed.
  const touched = useRef(false);
  return (
    <View
      aria-hidden
      testID="color-wheel"
      className="h-[280px] w-[236px] self-center">
      <ColorPicker
        noSnap
        color={color}
        swatches={false}
        thumbSize={32}
        sliderSize={32}
        onInteractionStart={() => {
          touched.current = true;
        }}
        onColorChangeComplete={picked => {
          if (touched.current) onPick(picked);
          touched.current = false;
        }}
      />
    </View>
  );
}
