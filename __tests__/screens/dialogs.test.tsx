import { act, fireEvent, screen } from '@testing-library/react-native';
import { DRINKS_SETUP } from '../../test-utils/drinksSetup';
import { queryButton } from '../../test-utils/queries';
import { advanceTime, renderApp } from '../../test-utils/renderApp';
import { encodeJson } from '../../test-utils/transfer';
import { pressButtons } from '../../test-utils/userActions';

test('returns focus to the control that opened a sequence of dialogs', async () => {
  const { services } = await renderApp(DRINKS_SETUP);

  await pressButtons('Options for Drinks', 'Delete', 'Cancel');

  expect(services.screenReader.focusedElement).toMatchObject({
    props: { accessibilityLabel: 'Options for Drinks' },
  });
});

test("closes on the screen reader's escape gesture", async () => {
  await renderApp(DRINKS_SETUP);
  await pressButtons('Options for Drinks');

  await fireEvent(screen.getByTestId('dialog-area'), 'accessibilityEscape');

  expect(queryButton('Duplicate')).toBeNull();
});

test('opens a dialog only after the last has closed', async () => {
  const { services } = await renderApp(DRINKS_SETUP);
  await pressButtons('Options for Drinks');

  await act(async () => services.documents.openFile(encodeJson({})));
  await advanceTime(0);
  expect(screen.queryByText(/isn't a valid board setup/)).toBeNull();
  await pressButtons('Cancel');

  expect(screen.getByText(/isn't a valid board setup/)).toBeOnTheScreen();
});

test('goes on when a queued dialog closes before its turn', async () => {
  const { services } = await renderApp(DRINKS_SETUP);
  services.documents.copyExternalFile = () =>
    new Promise((_, reject) => setTimeout(reject, 1000));
  await pressButtons('Options for Drinks');
  await act(async () => services.documents.openFile(encodeJson({})));
  await advanceTime(1000);

  await pressButtons('Cancel');

  expect(screen.getByText("The file couldn't be imported")).toBeOnTheScreen();
});
