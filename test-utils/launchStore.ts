import type { Settings } from '../src/domain/settings';
import type { Setup } from '../src/domain/setup';
import {
  createServices,
  type PlatformServices,
} from '../src/services/services';
import { settingsChanged } from '../src/store/settingsSlice';
import { itemsSaved } from '../src/store/setupSlice';
import { type AppStore, createAppStore } from '../src/store/store';
import type { FakeServices } from './createFakeServices';

export interface StoredData extends Partial<Setup> {
  settings?: Partial<Settings>;
  /** The media files by name. */
  media?: Record<string, Uint8Array>;
}

/** Creates the store from what `services` holds, as a launch of the app does. */
export function launchStore(services: PlatformServices): AppStore {
  return createAppStore(createServices(services));
}

/** Stores `data` and its media files as an earlier launch would have. */
export function seedStorage(
  services: FakeServices,
  { settings = {}, media = {}, ...setup }: StoredData,
): void {
  const { files, mediaDirectory } = services.fileSystem;
  for (const [fileName, bytes] of Object.entries(media)) {
    files.set(`${mediaDirectory}/${fileName}`, bytes);
  }
  const store = launchStore(services);
  store.dispatch(itemsSaved(setup));
  store.dispatch(settingsChanged(settings));
}
