import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import {View} from 'react-native';
import {navigationRef} from '@/shared/navigation/routes';
import {DEFAULT_BRAND_COLOR} from '@/shared/theme/palette';
import {KitRoot} from '@/shared/ui/KitRoot';

const Stack = createNativeStackNavigator();

const Previous = () => <View testID="previous-screen" />;

/**
 * Renders `ui` as a screen on top of `previous-screen`, inside the real providers.
 * `navigated` collects the payload of each navigation to any other screen.
 */
export function renderInApp(
  ui,
  {params = undefined, scheme = 'light', brandColor = DEFAULT_BRAND_COLOR} = {},
) {
  const navigated = [];
  const rendered = render(
    <KitRoot brandColor={brandColor} scheme={scheme}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{routes: [{name: 'Previous'}, {name: 'Subject', params}]}}
        onUnhandledAction={action => navigated.push(action.payload)}>
        <Stack.Navigator>
          <Stack.Screen name="Previous" component={Previous} />
          <Stack.Screen name="Subject">{() => ui}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </KitRoot>,
  );
  return {...rendered, navigated};
}
