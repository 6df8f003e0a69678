import type { Settings } from '../src/domain/settings';
import type { Setup } from '../src/domain/setup';
import {
  createServices,
  type PlatformServices,
} from '../src/services/services';
import { settingsChanged } from '../src/store/settingsSlice';
import { itemsSaved } from '../src/store/setupSlice';
import { type AppStore, createAppStore } from '../src/store/store';

export interface StoredData extends Partial<Setup> {
  settings?: Partial<Settings>;
  /** The media files by name. */
  media?: Record<string, Uint8Array>;
}

/** Creates the store from what `services` holds, as a launch of the app does. */
export function launchStore(services: PlatformServices): AppStore {
  return createAppStore(createServices(services));
}

/** Stores `data` as an earlier launch would have. */
export function seedStorage(
  services: PlatformServices,
  { settings = {}, ...setup }: StoredData,
): void {
  const store = launchStore(services);
  store.dispatch(itemsSaved(setup));
  store.dispatch(settingsChanged(settings));
}
