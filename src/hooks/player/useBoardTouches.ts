import { type ComponentRef, useRef } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import type { Point } from '../../domain/geometry';
import type { ContactPhase } from '../../domain/player/contacts';
import type { SendPlayerEvent } from './usePlayerMachine';

/**
 * Returns the props of the one view that receives every contact on the board.
 * Android delivers later contacts to the first contact's view, so buttons are
 * found by page coordinates and never by the event's target.
 */
export function useBoardTouches(send: SendPlayerEvent, isActive: boolean) {
  const ref = useRef<ComponentRef<typeof View>>(null);
  const originRef = useRef<Point>({ x: 0, y: 0 });

  function measureOrigin() {
    ref.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
      originRef.current = { x: pageX, y: pageY };
    });
  }

  function createHandler(phase: ContactPhase) {
    return ({ nativeEvent }: GestureResponderEvent) =>
      send({
        type: 'touch',
        phase,
        changedContacts: Array.from(nativeEvent.changedTouches, touch => ({
          id: touch.identifier,
          timestamp: touch.timestamp,
          x: touch.pageX - originRef.current.x,
          y: touch.pageY - originRef.current.y,
        })),
        activeIds: Array.from(nativeEvent.touches, touch => touch.identifier),
      });
  }

  const handlers: ViewProps = {
    onLayout: measureOrigin,
    // Capturing keeps contacts from the buttons' own press handling.
    onStartShouldSetResponderCapture: () => true,
    onMoveShouldSetResponder: () => isActive,
    onResponderTerminationRequest: () => !isActive,
    onResponderGrant: measureOrigin,
    onResponderStart: createHandler('start'),
    onResponderMove: createHandler('move'),
    onResponderRelease: createHandler('end'),
    onResponderTerminate: createHandler('cancel'),
    // The responder is released once and cannot report each of several contacts.
    onTouchEnd: createHandler('end'),
    onTouchCancel: createHandler('cancel'),
  };
  return { ref, ...handlers };
}
