import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shadows} from '@/shared/theme/shadows';
import {Banner} from './Banner';
import {Tappable} from './Tappable';
import {hideToast, lifetimeOf, type Toast} from './toast';

/** A toast hangs under the header, which stays usable. */
const HEADER_CLEARANCE = 64;

export function ToastCard({toast}: {toast: Toast}): ReactNode {
  const {top} = useSafeAreaInsets();
  const {onPress, ...notice} = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, lifetimeOf(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const banner = (
    <Banner testID="toast" maxLines={onPress ? 2 : undefined} {...notice} />
  );
  return (
    <View
      // A toast that leads nowhere lets taps through to the screen under it.
      pointerEvents={onPress ? 'box-none' : 'none'}
      className="absolute left-0 right-0 items-center px-3"
      style={{top: top + HEADER_CLEARANCE}}>
      <View
        className="w-full max-w-[480px] rounded-xl"
        style={shadows.floating}>
        {onPress ? (
          <Tappable
            onPress={() => {
              hideToast();
              onPress();
            }}>
            {banner}
          </Tappable>
        ) : (
          banner
        )}
      </View>
    </View>
  );
}
