import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { advanceTime } from './renderApp';

async function pressControl(role: string, name: string): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name });

  await fireEvent.press(control);
  await advanceTime(0);
}

/** Presses each named button in turn, the first where several share a name. */
export async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export function selectRadio(name: string): Promise<void> {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: string): Promise<void> {
  return pressControl('checkbox', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function dragSlider(label: string, value: number): Promise<void> {
  const slider = screen.getByTestId(`slider-${label}`, {
    includeHiddenElements: true,
  });
  await fireEvent(slider, 'slidingComplete', value);
  await advanceTime(0);
}

export function enterPasscode(passcode: string): Promise<void> {
  return pressButtons(...passcode);
}

export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(appState)),
  );
}
