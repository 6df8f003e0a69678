import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { LockedPlayerRoute } from './LockedPlayerRoute';
import { NAVIGATION_THEME, PLAYER_OPTIONS } from './navigationOptions';

const Stack = createNativeStackNavigator<{ Player: undefined }>();

/** Has no editing route, so nothing can navigate to one. */
export function LockedNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={PLAYER_OPTIONS}>
        <Stack.Screen name="Player" component={LockedPlayerRoute} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
