import type { HostInstance } from 'react-native';

export interface ScreenReader {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
  announce(message: string): void;
  moveFocus(element: HostInstance): void;
}
