import { useEffect } from 'react';
import type { Playback } from '../services/playback/playback';
import { useServices } from './useServices';

/** Returns a function that plays a sample, which stops when the screen is left. */
export function usePreviewPlayback(): Playback['play'] {
  const { playback } = useServices();
  useEffect(() => playback.stop, [playback]);
  return playback.play;
}
