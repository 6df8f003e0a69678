import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { colors } from '../styles/tokens';

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primaryText,
    background: colors.ground,
    card: colors.card,
    border: colors.separator,
  },
};

export const PLAYER_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // A sliding hand must not leave the board.
  gestureEnabled: false,
  animation: 'none',
  autoHideHomeIndicator: true,
  // On iOS the stack decides this, not `StatusBar`.
  statusBarHidden: true,
  contentStyle: { backgroundColor: colors.playerGround },
};
