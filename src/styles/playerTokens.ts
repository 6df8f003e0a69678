import type { AccessSettings } from '../domain/settings';
import { colors } from './tokens';

export interface PlayerScheme {
  ground: string;
  highlight: string;
}

export const playerSchemes: Record<
  AccessSettings['colorScheme'],
  PlayerScheme
> = {
  standard: { ground: colors.playerGround, highlight: '#FFFFFF' },
  blackYellow: { ground: '#000000', highlight: '#FFE600' },
  blackRed: { ground: '#000000', highlight: '#FF3030' },
};

export const playerColors = {
  caption: '#FFFFFF',
  exit: '#94A3B8',
  marker: '#22D3EE',
  holdTrack: '#475569',
} as const;
