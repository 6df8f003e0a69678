import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  type PlayerEvent,
  reducePlayer,
} from '../../domain/player/playerMachine';
import {
  getNextDeadline,
  getPlayerView,
  INITIAL_PLAYER_STATE,
  type PlayerContext,
} from '../../domain/player/playerState';
import type { PlayerEffect } from '../../domain/player/transition';

/** React Native's monotonic clock, which its types omit. Setting the device's time does not move it. */
declare const performance: { now(): number };

export type SendPlayerEvent = (event: PlayerEvent) => void;

interface Environment {
  context: PlayerContext;
  runEffect(effect: PlayerEffect, send: SendPlayerEvent): void;
}

/** Runs the machine outside React state, so that effects run inside `send`, before any render. */
export function usePlayerMachine(environment: Environment) {
  const environmentRef = useRef<Environment | null>(null);
  const stateRef = useRef(INITIAL_PLAYER_STATE);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [view, setView] = useState(() =>
    getPlayerView(INITIAL_PLAYER_STATE, environment.context),
  );
  const viewRef = useRef(view);

  const send = useCallback(function sendEvent(event: PlayerEvent) {
    if (environmentRef.current === null) {
      return;
    }
    const { context, runEffect } = environmentRef.current;
    const nowMs = performance.now();
    const result = reducePlayer(stateRef.current, event, context, nowMs);
    stateRef.current = result.state;
    // An effect may send a further event, so the state is read again below.
    result.effects.forEach(effect => runEffect(effect, sendEvent));

    clearTimeout(timerRef.current);
    const delayMs = getNextDeadline(stateRef.current, context) - nowMs;
    if (delayMs !== Infinity) {
      timerRef.current = setTimeout(
        () => sendEvent({ type: 'tick' }),
        Math.max(0, Math.ceil(delayMs)),
      );
    }
    const nextView = getPlayerView(stateRef.current, context);
    if (!shallowEqual(nextView, viewRef.current)) {
      viewRef.current = nextView;
      setView(nextView);
    }
  }, []);

  useLayoutEffect(() => {
    environmentRef.current = environment;
  });
  useLayoutEffect(
    () => () => {
      environmentRef.current = null;
      clearTimeout(timerRef.current);
    },
    [],
  );

  return { view, send };
}
