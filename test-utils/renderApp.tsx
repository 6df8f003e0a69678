import { act, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { CLEANUP_DELAY_MS } from '../src/hooks/useLaunchCleanup';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { launchStore, seedStorage, type StoredData } from './launchStore';

/** Moves the fake clock on and lets the app react. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real app on `services`, with fake timers, and waits for its first screen. */
export async function launchApp(services: FakeServices): Promise<void> {
  // A restart keeps the time that the fake clock has reached.
  jest.useFakeTimers({ now: Date.now() });
  await render(<App platformServices={services} />);
  await advanceTime(0);
}

/** Launches the app on a fake device that holds `data`. */
export async function renderApp(
  data: StoredData = {},
  services = createFakeServices(),
) {
  seedStorage(services, data);
  await launchApp(services);
  return { services };
}

/** Ends the app without warning and launches it again on the same device. */
export async function restartApp(services: FakeServices): Promise<void> {
  await screen.unmount();
  await launchApp(services);
}

/** Returns what the next launch would read. */
export function readStoredData(services: FakeServices) {
  const { setup, settings } = launchStore(services).getState();
  return { ...setup, settings };
}

export function readMedia(
  { fileSystem }: FakeServices,
  fileName: string | null,
): Uint8Array {
  return fileSystem.getBytes(`${fileSystem.mediaDirectory}/${fileName}`);
}

export function waitForCleanup(): Promise<void> {
  return advanceTime(CLEANUP_DELAY_MS);
}
