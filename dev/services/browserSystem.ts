import type { ScreenReader } from '../../src/services/screenReader';
import type { System } from '../../src/services/system';

const VIBRATION_MS = 30;

export function createBrowserSystem(): System {
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;
  return {
    getLanguageTags: () => [...navigator.languages],
    getCountryCode: () =>
      new Intl.Locale(navigator.language).maximize().region ?? 'GB',
    setKeepAwake(isEnabled) {
      void wakeLock?.then(sentinel => sentinel?.release());
      wakeLock = isEnabled
        ? navigator.wakeLock.request().catch(() => null)
        : null;
    },
    vibrate: () => navigator.vibrate?.(VIBRATION_MS),
    openSettings: async () =>
      window.alert("Change this site's permissions in the browser's settings."),
  };
}

/** A browser does not reveal a screen reader, so this reports none and announces in a live region. */
export function createBrowserScreenReader(): ScreenReader {
  const liveRegion = document.createElement('div');
  liveRegion.ariaLive = 'polite';
  liveRegion.role = 'status';
  document.body.append(liveRegion);
  return {
    subscribe(listener) {
      listener(false);
      return () => {};
    },
    announce(message) {
      liveRegion.ariaLabel = message;
    },
    moveFocus: element => element.focus(),
  };
}
