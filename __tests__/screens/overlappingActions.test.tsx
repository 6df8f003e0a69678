import { act, screen } from '@testing-library/react-native';
import { editJuice } from '../../test-utils/buttonEditor';
import type { FakeServices } from '../../test-utils/createFakeServices';
import { DRINKS_SETUP } from '../../test-utils/drinksSetup';
import { enterNewPasscode, PASSCODE } from '../../test-utils/lockActions';
import {
  getButton,
  isTabBarVisible,
  queryButton,
} from '../../test-utils/queries';
import {
  advanceTime,
  readStoredData,
  renderApp,
} from '../../test-utils/renderApp';
import { createBundle } from '../../test-utils/setupFiles';
import { encodeJson } from '../../test-utils/transfer';
import { pressButtons, typeText } from '../../test-utils/userActions';

/** Presses twice with no render in between. */
async function pressTwice(name: string) {
  const button = getButton(name);
  const click = { currentTarget: button, target: button, nativeEvent: {} };
  await act(async () => {
    button.props.onClick(click);
    button.props.onClick(click);
  });
  await advanceTime(0);
}

async function openBundle(services: FakeServices) {
  await act(async () =>
    services.documents.openFile(encodeJson(createBundle())),
  );
  await advanceTime(0);
}

test('saves one board on a double tap', async () => {
  const { services } = await renderApp(DRINKS_SETUP);
  await pressButtons('New board', 'Empty slot', 'Juice');

  await pressTwice('Save');

  expect(readStoredData(services).boards).toHaveLength(2);
});

test('opens one dialog on a double tap', async () => {
  await renderApp(DRINKS_SETUP);

  await pressTwice('Options for Drinks');
  await pressButtons('Cancel');

  expect(queryButton('Cancel')).toBeNull();
});

test('drops a waiting import when the app is locked', async () => {
  const { services } = await renderApp(DRINKS_SETUP);
  await pressButtons('Lock now');
  await openBundle(services);

  await enterNewPasscode(PASSCODE);

  expect(getButton('Juice')).toBeOnTheScreen();
  expect(queryButton('Import')).toBeNull();
});

test('leaves the Player before importing an opened file', async () => {
  const { services } = await renderApp(DRINKS_SETUP);
  await pressButtons('Drinks');

  await openBundle(services);
  await pressButtons('Import', 'Done');

  expect(isTabBarVisible()).toBe(true);
});

test('imports an opened file only after an editor with changes is left', async () => {
  const { services } = await editJuice();
  await typeText('Text', 'Water');

  await openBundle(services);
  await pressButtons('Keep editing');
  expect(queryButton('Import')).toBeNull();
  await pressButtons('Save');

  expect(getButton('Import')).toBeOnTheScreen();
});

describe('while a picture is loading', () => {
  const neverResolve = () => new Promise<never>(() => {});

  test('the Button editor cannot save', async () => {
    const { services } = await editJuice();
    services.imageSources.camera = neverResolve;

    await pressButtons('Camera');

    expect(getButton('Save')).toBeDisabled();
  });

  test('Quick choice cannot play', async () => {
    const { services } = await renderApp();
    services.imageSources.camera = neverResolve;
    await pressButtons('Quick choice');
    await typeText('Choice 1', 'Juice');
    await typeText('Choice 2', 'Milk');

    await pressButtons('Take a photo');

    expect(getButton('Play')).toBeDisabled();
    expect(screen.getByText('Adding the picture…')).toBeOnTheScreen();
  });
});
