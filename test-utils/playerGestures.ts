import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import type { Point } from '../src/domain/geometry';

type Element = ReturnType<typeof screen.getByTestId>;

export interface TestTouch {
  identifier: number;
  pageX: number;
  pageY: number;
  timestamp: number;
}

function getCenter(element: Element): Point {
  const { left, top, width, height } = StyleSheet.flatten(element.props.style);
  return { x: left + width / 2, y: top + height / 2 };
}

/** Creates a contact at a point, or on the button with that label. */
export function createTouch(target: string | Point, identifier = 0): TestTouch {
  const { x, y } =
    typeof target === 'string'
      ? getCenter(screen.getByRole('button', { name: target }))
      : target;
  return { identifier, pageX: x, pageY: y, timestamp: Date.now() };
}

/** Calls one of the board's touch handlers, as the renderer does for a native event. */
export function callBoardHandler(
  handlerName:
    'onResponderStart' | 'onResponderMove' | 'onTouchEnd' | 'onTouchCancel',
  changedTouches: TestTouch[],
  touches: TestTouch[],
): void {
  const board = screen.getByTestId('live-board', {
    includeHiddenElements: true,
  });
  board.props[handlerName]({ nativeEvent: { changedTouches, touches } });
}

export async function startTouch(
  touch: TestTouch,
  restingTouches: TestTouch[] = [],
): Promise<void> {
  await act(() =>
    callBoardHandler('onResponderStart', [touch], [...restingTouches, touch]),
  );
}

export async function endTouch(
  touch: TestTouch,
  restingTouches: TestTouch[] = [],
): Promise<void> {
  await act(() => callBoardHandler('onTouchEnd', [touch], restingTouches));
}

/** A contact and a lift. The board ignores a second press within 300 ms, as on a phone. */
export async function pressChoice(label: string): Promise<void> {
  const touch = createTouch(label);
  await startTouch(touch);
  await endTouch(touch);
}

/** Activates `element` as the platform's screen reader or system switch does. */
export async function activateElement(element: Element): Promise<void> {
  if (Platform.OS === 'ios') {
    await fireEvent(element, 'accessibilityTap');
  } else {
    await fireEvent(element, 'click', {
      currentTarget: element,
      target: element,
    });
  }
}

/** Activates the exit without the hold, in any language. */
export async function activateExit(): Promise<void> {
  await activateElement(screen.getByTestId('exit'));
}
