import { screen } from '@testing-library/react-native';
import { DRINKS_SETUP } from '../../test-utils/drinksSetup';
import { getButton } from '../../test-utils/queries';
import { renderApp } from '../../test-utils/renderApp';
import {
  openTab,
  pressButtons,
  selectRadio,
} from '../../test-utils/userActions';

describe('acceptance check 11: language', () => {
  async function switchToFrench() {
    await renderApp(DRINKS_SETUP);
    await openTab('Settings');
    await pressButtons('Language');
    await selectRadio('Français');
  }

  test('shows the interface in French', async () => {
    await switchToFrench();
    expect(getButton('Exporter la configuration')).toBeOnTheScreen();

    await openTab('Tableaux');
    expect(screen.getByText('2 boutons')).toBeOnTheScreen();

    await pressButtons('Nouveau tableau', 'Case vide', 'Nouveau bouton');
    expect(getButton('Enregistrer')).toBeOnTheScreen();
  });

  test('leaves button text unchanged', async () => {
    await switchToFrench();

    await openTab('Tableaux');
    await pressButtons('Drinks');

    expect(getButton('Juice')).toBeOnTheScreen();
  });
});
