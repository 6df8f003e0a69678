import { screen, within } from '@testing-library/react-native';
import type { Button } from '../src/domain/button';
import type { Settings } from '../src/domain/settings';
import { createFakeServices } from './createFakeServices';
import { createBoard } from './factories';
import { renderApp } from './renderApp';

/** Launches the app locked, which opens the first of `boards` in the Player. */
export function renderPlayer(
  slotButtons: (Button | null)[],
  settings: Partial<Settings> = {},
  boards = [createBoard(slotButtons)],
) {
  const services = createFakeServices();
  services.keychain.secret = 'unused';
  return renderApp(
    {
      buttons: slotButtons.filter(button => button !== null),
      boards,
      settings: { locked: true, hasPasscode: true, ...settings },
    },
    services,
  );
}

export function getLabel(
  element: ReturnType<typeof screen.getByTestId>,
): string {
  return element.props.accessibilityLabel;
}

/** Returns the labels of the buttons that show the decoration with `testID`. */
export function findSlotsWith(
  testID: 'highlight' | 'scan-marker' | 'hold-ring',
): string[] {
  return screen
    .getAllByTestId(/^slot-/)
    .filter(slot => within(slot).queryByTestId(testID) !== null)
    .map(getLabel);
}
