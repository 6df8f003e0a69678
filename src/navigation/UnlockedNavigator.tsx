import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BoardEditorScreen } from '../screens/BoardEditor/BoardEditorScreen';
import { ButtonEditorScreen } from '../screens/ButtonEditor/ButtonEditorScreen';
import { ButtonPickerScreen } from '../screens/ButtonPicker/ButtonPickerScreen';
import { DisplaySettingsScreen } from '../screens/DisplaySettings/DisplaySettingsScreen';
import { QuickChoiceScreen } from '../screens/QuickChoice/QuickChoiceScreen';
import { ScanningSettingsScreen } from '../screens/ScanningSettings/ScanningSettingsScreen';
import { TemplatesScreen } from '../screens/Templates/TemplatesScreen';
import { TouchSettingsScreen } from '../screens/TouchSettings/TouchSettingsScreen';
import { VoiceSettingsScreen } from '../screens/VoiceSettings/VoiceSettingsScreen';
import { NAVIGATION_THEME, PLAYER_OPTIONS } from './navigationOptions';
import { PlayerRoute } from './PlayerRoute';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function UnlockedNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          // From iOS 26 a slide anywhere would go back, on a slider or on "Try it" too.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Player"
          component={PlayerRoute}
          options={PLAYER_OPTIONS}
        />
        <Stack.Screen name="BoardEditor" component={BoardEditorScreen} />
        <Stack.Screen name="ButtonPicker" component={ButtonPickerScreen} />
        <Stack.Screen name="ButtonEditor" component={ButtonEditorScreen} />
        <Stack.Screen name="QuickChoice" component={QuickChoiceScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
        <Stack.Screen name="TouchSettings" component={TouchSettingsScreen} />
        <Stack.Screen
          name="ScanningSettings"
          component={ScanningSettingsScreen}
        />
        <Stack.Screen
          name="DisplaySettings"
          component={DisplaySettingsScreen}
        />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
