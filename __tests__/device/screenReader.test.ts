import { setImmediate as flushPromises } from 'node:timers/promises';
import { AccessibilityInfo } from 'react-native';
import { screenReader } from '../../src/services/device/screenReader';

const addEventListener = AccessibilityInfo.addEventListener as jest.Mock;

function emitChange(isEnabled: boolean) {
  const [, listener] = addEventListener.mock.lastCall;
  listener(isEnabled);
}

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
});

test('reports the current state, then each change', async () => {
  const listener = jest.fn();
  screenReader.subscribe(listener);
  await flushPromises();

  emitChange(false);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('drops an initial state that a change has overtaken', async () => {
  const listener = jest.fn();
  screenReader.subscribe(listener);

  emitChange(false);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports nothing after unsubscribing', async () => {
  const listener = jest.fn();

  screenReader.subscribe(listener)();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test('announces a message', () => {
  screenReader.announce('Saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});
