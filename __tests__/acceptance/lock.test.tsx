import { screen } from '@testing-library/react-native';
import { DRINKS_SETUP } from '../../test-utils/drinksSetup';
import {
  enterNewPasscode,
  enterWrongPasscodes,
} from '../../test-utils/lockActions';
import {
  createTouch,
  endTouch,
  startTouch,
} from '../../test-utils/playerGestures';
import { getButton, isTabBarVisible } from '../../test-utils/queries';
import { advanceTime, renderApp } from '../../test-utils/renderApp';
import {
  enterPasscode,
  openTab,
  pressButtons,
} from '../../test-utils/userActions';

describe('acceptance check 7: lock', () => {
  async function lockFromSettings() {
    await renderApp(DRINKS_SETUP);
    await openTab('Settings');
    await pressButtons('Set passcode');
    await enterNewPasscode('1234');
    await pressButtons('Lock now');
  }

  async function failFiveTimes() {
    await lockFromSettings();
    const touch = createTouch('Exit');
    await startTouch(touch);
    await advanceTime(2000);
    await endTouch(touch);
    await enterWrongPasscodes(5);
  }

  test('hides the tab bar and shows the board', async () => {
    await lockFromSettings();

    expect(isTabBarVisible()).toBe(false);
    expect(getButton('Juice')).toBeOnTheScreen();
  });

  test('blocks entry for 30 s after five wrong codes', async () => {
    await failFiveTimes();

    await advanceTime(29_000);
    await enterPasscode('1234');

    expect(screen.getByText(/Try again in 1 second\./)).toBeOnTheScreen();
    expect(isTabBarVisible()).toBe(false);
  });

  test('unlocks with 1234 after the wait', async () => {
    await failFiveTimes();

    await advanceTime(30_000);
    await enterPasscode('1234');

    expect(isTabBarVisible()).toBe(true);
  });
});
