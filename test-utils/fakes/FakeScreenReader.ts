import type { HostInstance } from 'react-native';
import type { ScreenReader } from '../../src/services/screenReader';

export class FakeScreenReader implements ScreenReader {
  readonly announcements: string[] = [];
  focusedElement: HostInstance | null = null;
  private isEnabled = false;
  private readonly listeners = new Set<(isEnabled: boolean) => void>();

  subscribe(listener: (isEnabled: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isEnabled);
    return () => {
      this.listeners.delete(listener);
    };
  }

  announce(message: string) {
    this.announcements.push(message);
  }

  moveFocus(element: HostInstance) {
    this.focusedElement = element;
  }

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
    this.listeners.forEach(listener => listener(isEnabled));
  }
}
