import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonDraft } from '../../domain/buttonDraft';
import type { Rect, Size } from '../../domain/geometry';
import type { BoardPosition } from '../../domain/player/choice';
import type { GridLayout } from '../../domain/player/playerLayout';
import { getPreviewProsody } from '../../domain/player/scanPreview';
import type { PlayerEffect } from '../../domain/player/transition';
import type { PortableSettings } from '../../domain/settings';
import { getButtonSound } from '../../domain/sound';
import { useServices } from '../useServices';
import { useIsInBackground } from './useIsInBackground';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { type SendPlayerEvent, usePlayerMachine } from './usePlayerMachine';

/** A new `settings` or `contents` restarts the board, and a new `size` ends the gestures on it. */
export interface LiveBoardOptions extends BoardPosition {
  contents: (ButtonDraft | null)[];
  size: Size;
  layout: GridLayout & { exit?: Rect };
  settings: PortableSettings;
  isActive: boolean;
  onOpenBoard?(boardId: string): void;
  onExit?(): void;
}

/** Connects the Player's state machine to playback. */
export function useLiveBoard(options: LiveBoardOptions) {
  const { boardId, startBoardId, contents, layout, settings } = options;
  const { t } = useTranslation();
  const { playback, system } = useServices();
  const isActive = !useIsInBackground() && options.isActive;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const access = useMemo(
    (): PortableSettings =>
      isScreenReaderEnabled ? { ...settings, scanMode: 'off' } : settings,
    [settings, isScreenReaderEnabled],
  );

  function playChoice(slotIndex: number, onEnd: () => void) {
    const content = contents[slotIndex];
    if (content) {
      playback.play(getButtonSound(content), { onEnd });
    }
    if (access.vibratesOnPress) {
      system.vibrate();
    }
  }

  /** Never the recording, which would sound like the real answer. */
  function playPreview(slotIndex: number) {
    const content = contents[slotIndex];
    const text =
      content?.text ||
      content?.spokenText ||
      t('player.numberedPicture', { position: slotIndex + 1 });
    playback.play(
      { recording: null, text },
      { speechOverrides: getPreviewProsody(settings) },
    );
  }

  function runEffect(effect: PlayerEffect, send: SendPlayerEvent) {
    switch (effect.type) {
      case 'play':
        return playChoice(effect.slotIndex, () =>
          send({ type: 'soundEnd', pressedMs: effect.pressedMs }),
        );
      case 'preview':
        return playPreview(effect.slotIndex);
      case 'openBoard':
        return options.onOpenBoard?.(effect.boardId);
      case 'exit':
        return options.onExit?.();
    }
  }

  const { view, send } = usePlayerMachine({
    runEffect,
    context: {
      boardId,
      startBoardId,
      access,
      isActive,
      width: options.size.width,
      slots: contents.map(
        (content, slotIndex) =>
          content && {
            rect: layout.slots[slotIndex],
            nextBoardId: content.nextBoardId,
          },
      ),
      exit: layout.exit ?? null,
    },
  });

  useLayoutEffect(
    () => send({ type: 'restart' }),
    [send, boardId, contents, access, isActive],
  );
  useLayoutEffect(
    () => send({ type: 'layoutChange' }),
    [send, options.size.width, options.size.height],
  );
  useEffect(
    () => (isActive ? () => playback.stop() : undefined),
    [playback, isActive],
  );

  const isScanning = isActive && access.scanMode !== 'off';
  return { view, send, isActive, isScanning, contents, layout, settings };
}

export type LiveBoardController = ReturnType<typeof useLiveBoard>;
