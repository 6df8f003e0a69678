import { DRINKS_SETUP } from './drinksSetup';
import type { StoredData } from './launchStore';
import { renderApp } from './renderApp';
import { enterPasscode, pressButtons } from './userActions';

export const PASSCODE = '1234';
export const WRONG_PASSCODE = '0000';

export async function enterNewPasscode(passcode: string): Promise<void> {
  await enterPasscode(passcode + passcode);
}

export async function enterWrongPasscodes(tryCount: number): Promise<void> {
  await enterPasscode(WRONG_PASSCODE.repeat(tryCount));
}

/** Launches the app and locks it from the Boards list with `PASSCODE`. */
export async function renderLockedApp(data: StoredData = DRINKS_SETUP) {
  const { services } = await renderApp(data);
  await pressButtons('Lock now');
  await enterNewPasscode(PASSCODE);
  return { services };
}
